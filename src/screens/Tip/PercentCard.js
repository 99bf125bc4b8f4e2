import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Overline } from '../../components/common';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { TIP_PRESETS } from '../../services/tools/tip';
import { spacing } from '../../theme/tokens';

/** `selectedPreset` is null while the percentage is custom. */
export function PercentCard({
  selectedPreset,
  onSelectPreset,
  onSelectCustom,
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Overline>{t('tools.tip.tip')}</Overline>
      <View
        role="radiogroup"
        aria-label={t('tools.tip.tip')}
        style={[styles.chips, isNarrow && styles.narrowChips]}
      >
        {TIP_PRESETS.map(percent => (
          <Chip
            key={percent}
            label={t('tools.tip.preset', { percent })}
            isSelected={percent === selectedPreset}
            onPress={() => onSelectPreset(percent)}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('tools.tip.custom')}
          isSelected={selectedPreset === null}
          onPress={onSelectCustom}
          style={styles.chip}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowChips: { gap: spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
