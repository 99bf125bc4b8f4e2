import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  GroupedList,
  Header,
  Icon,
  ListRow,
  Screen,
  SearchField,
} from '../../components/common';
import { SymbolBadge } from '../../components/SymbolBadge';
import { useServices } from '../../context/ServicesContext';
import { getCurrency, getCurrencyName } from '../../services/tools/currency';
import { listCurrencySections, searchCurrencies } from './currencySections';
import { useCurrencyPair } from './useCurrencyPair';

/** Selects the currency of one `side` of the pair, `from` or `to`, among those that have a cached rate. */
export function CurrencyPickerScreen({ navigation, route }) {
  const { side } = route.params;
  const { t, i18n } = useTranslation();
  const { rates } = useServices();
  const { pair, recentCodes, selectCurrency } = useCurrencyPair();
  const [query, setQuery] = useState('');
  const [codes] = useState(() =>
    Object.keys(rates.store.getState().snapshot.rates),
  );
  // A selection changes `recentCodes`, which must not move the rows during the closing animation.
  const [sections] = useState(() =>
    listCurrencySections({
      codes,
      recentCodes: [pair[side], ...recentCodes],
      interfaceLanguage: i18n.language,
    }).map(section => ({
      ...section,
      title: t(`tools.picker.sections.${section.key}`),
    })),
  );
  const matches = query.trim() ? searchCurrencies(codes, query) : null;

  function handleSelect(code) {
    selectCurrency(side, code);
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(`tools.sides.${side}`)} dismissal="close" />}
    >
      <SearchField
        label={t('tools.picker.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matches?.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('tools.picker.noMatches.title')}
          message={t('tools.picker.noMatches.message')}
        />
      ) : (
        <GroupedList
          sections={matches ? [{ key: 'matches', data: matches }] : sections}
          keyExtractor={code => code}
          renderRow={code => (
            <CurrencyRow
              code={code}
              isSelected={code === pair[side]}
              onPress={() => handleSelect(code)}
            />
          )}
        />
      )}
    </Screen>
  );
}

function CurrencyRow({ code, isSelected, onPress }) {
  const { i18n } = useTranslation();
  const name = getCurrencyName(code, i18n.language);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${code}`}
      title={name}
      titleColor={isSelected ? 'primary' : 'text'}
      subtitle={code}
      leading={<SymbolBadge symbol={getCurrency(code).symbol} />}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      onPress={onPress}
    />
  );
}
