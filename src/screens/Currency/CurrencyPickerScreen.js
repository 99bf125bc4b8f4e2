import { useTranslation } from 'react-i18next';

import { OptionRow } from '../../components/OptionRow';
import { PickerScreen } from '../../components/PickerScreen';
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
  const codes = Object.keys(rates.store.getState().snapshot.rates);

  function renderRow(code) {
    const name = getCurrencyName(code, i18n.language);
    return (
      <OptionRow
        isSelected={code === pair[side]}
        label={`${name}, ${code}`}
        title={name}
        subtitle={code}
        leading={<SymbolBadge symbol={getCurrency(code).symbol} />}
        onPress={() => {
          selectCurrency(side, code);
          navigation.goBack();
        }}
      />
    );
  }

  return (
    <PickerScreen
      title={t(`tools.sides.${side}`)}
      keyPrefix="tools.picker"
      listSections={() =>
        listCurrencySections({
          codes,
          recentCodes: [pair[side], ...recentCodes],
          interfaceLanguage: i18n.language,
        })
      }
      searchItems={query => searchCurrencies(codes, query)}
      keyExtractor={code => code}
      renderRow={renderRow}
    />
  );
}
