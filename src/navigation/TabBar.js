import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/common';
import { DESTINATION_ICONS } from '../constants/destinationIcons';
import { useStyles } from '../hooks/useStyles';
import { spacing } from '../theme/tokens';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

function Tab({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'textSecondary';
  const label = t(`destinations.${name}`);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={DESTINATION_ICONS[name]} color={color} />
      </View>
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
    indicator: {
      width: 54,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: 15,
    },
    selectedIndicator: { backgroundColor: colors.primaryBorder },
  });
