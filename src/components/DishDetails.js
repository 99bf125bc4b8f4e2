import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TURKISH } from '../constants/languages';
import { findDish } from '../services/phrasebook';
import { spacing } from '../theme/tokens';
import { Badge, Text } from './common';

/** The description and usual ingredients of a dish. Renders nothing unless `glossaryId` names one. */
export function DishDetails({ glossaryId }) {
  const { t, i18n } = useTranslation();
  const dish = glossaryId && findDish(glossaryId);
  if (!dish) {
    return null;
  }
  return (
    <View style={styles.details}>
      <Text color="textSecondary">
        {i18n.language === TURKISH ? dish.turkishDescription : dish.description}
      </Text>
      {dish.contains.length > 0 && (
        <View style={styles.ingredients}>
          <Text variant="label" color="textSecondary">
            {t('dishes.usuallyContains')}
          </Text>
          {dish.contains.map(code => (
            <Badge
              key={code}
              tone="warning"
              label={t(`dishes.ingredients.${code}`)}
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {t('dishes.recipesVary')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.xs },
  ingredients: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
