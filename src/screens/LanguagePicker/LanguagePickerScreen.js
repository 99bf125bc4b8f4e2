import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  GroupedList,
  Header,
  Screen,
  SearchField,
} from '../../components/common';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSetting } from '../../hooks/useSetting';
import { LanguageRow } from './LanguageRow';
import { listLanguageSections, searchLanguages } from './languageSections';
import { useLanguageStatus } from './useLanguageStatus';

/** Selects the language of one `side` of the pair, `source` or `target`. */
export function LanguagePickerScreen({ navigation, route }) {
  const { side } = route.params;
  const { t, i18n } = useTranslation();
  const pair = useLanguagePair();
  const [recentLangs] = useSetting('recentLangs');
  const getLanguageStatus = useLanguageStatus(route.params);
  const [query, setQuery] = useState('');
  // Fixed when the screen opens, so that a selection does not reorder the rows while it closes.
  const [sections] = useState(() =>
    listLanguageSections({
      recentCodes: [pair[side], ...recentLangs],
      interfaceLanguage: i18n.language,
    }),
  );
  const matches = query.trim() ? searchLanguages(query) : null;

  function selectLanguage(code) {
    pair.selectLanguage(side, code);
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(`languages.title.${side}`)} dismissal="close" />}
    >
      <SearchField
        label={t('languages.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matches?.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('languages.noMatches.title')}
          message={t('languages.noMatches.message')}
        />
      ) : (
        <GroupedList
          sections={
            matches
              ? [{ key: 'matches', data: matches }]
              : sections.map(section => ({
                  ...section,
                  title: t(`languages.sections.${section.key}`),
                }))
          }
          keyExtractor={language => language.code}
          renderRow={language => (
            <LanguageRow
              language={language}
              status={getLanguageStatus(language)}
              isSelected={language.code === pair[side]}
              onPress={() => selectLanguage(language.code)}
            />
          )}
        />
      )}
    </Screen>
  );
}
