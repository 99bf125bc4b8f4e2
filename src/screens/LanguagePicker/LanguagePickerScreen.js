import { useTranslation } from 'react-i18next';

import { PickerScreen } from '../../components/PickerScreen';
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

  function selectLanguage(code) {
    pair.selectLanguage(side, code);
    navigation.goBack();
  }

  return (
    <PickerScreen
      title={t(`languages.title.${side}`)}
      keyPrefix="languages"
      listSections={() =>
        listLanguageSections({
          recentCodes: [pair[side], ...recentLangs],
          interfaceLanguage: i18n.language,
        })
      }
      searchItems={searchLanguages}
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
  );
}
