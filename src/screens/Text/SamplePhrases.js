import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Group, Icon, Text, Touchable } from '../../components/common';
import { getPhrasebookCategories } from '../../constants/languageData';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { spacing } from '../../theme/tokens';

const SAMPLE_CATEGORIES = ['eating_out', 'directions', 'shopping'];

/** A few phrasebook sentences in the source language, if the phrasebook has that language. */
export function SamplePhrases({ onSelect }) {
  const { t } = useTranslation();
  const { source, isValid } = useLanguagePair();
  const samples = getPhrasebookCategories()
    .filter(category => SAMPLE_CATEGORIES.includes(category.id))
    .flatMap(category => category.phrases[0].text[source] ?? []);
  if (samples.length === 0 || !isValid) {
    return null;
  }
  return (
    <Group title={t('text.samples')}>
      {samples.map(sample => (
        <Touchable
          key={sample}
          label={sample}
          onPress={() => onSelect(sample)}
          style={styles.row}
        >
          <Text language={source} style={styles.text}>
            {sample}
          </Text>
          <Icon icon={ArrowUpLeft} size={16} />
        </Touchable>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
});
