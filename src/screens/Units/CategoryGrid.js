import Beaker from 'lucide-react-native/icons/beaker';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components/common';
import { UNIT_CATEGORIES } from '../../constants/units';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

const CATEGORY_ICONS = {
  temperature: Thermometer,
  weight: Weight,
  distance: Ruler,
  volume: Beaker,
  area: SquareDashed,
  speed: Gauge,
};

export function CategoryGrid({ selectedCategory, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={t('tools.units.category')}
      style={styles.grid}
    >
      {UNIT_CATEGORIES.map(category => {
        const label = t(`tools.units.categories.${category}`);
        const isSelected = category === selectedCategory;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Card
            key={category}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onSelect(category)}
            style={[
              styles.tile,
              hasLargeText && styles.fittedTile,
              isSelected && styles.selectedTile,
            ]}
          >
            {!hasLargeText && (
              <Icon icon={CATEGORY_ICONS[category]} color={color} />
            )}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexBasis: '30%',
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      borderRadius: radii.button,
    },
    fittedTile: {
      flexBasis: 'auto',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    selectedTile: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
    },
  });
