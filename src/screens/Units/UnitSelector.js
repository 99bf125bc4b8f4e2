import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Text, useBottomPadding } from '../../components/common';
import { OptionRow } from '../../components/OptionRow';
import { SelectorButton } from '../../components/SelectorButton';
import { SymbolBadge } from '../../components/SymbolBadge';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { listUnits } from '../../services/tools/units';
import { radii, spacing } from '../../theme/tokens';

const MAX_LIST_WIDTH = 400;
const MAX_LIST_HEIGHT_RATIO = 0.8;

/**
 * Selects the unit of one `side`. The library's own trigger has no role or pressed state, so it is hidden and
 * a `SelectorButton` opens the list. The list is a bottom sheet, since a small phone has no room for it under the result.
 */
export function UnitSelector({ side, category, unit, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const listFrame = useListFrame();
  const dropdownRef = useRef(null);
  const options = useMemo(
    () =>
      listUnits(category).map(value => ({
        value,
        name: t(`tools.units.names.${value}`),
        symbol: t(`tools.units.symbols.${value}`),
      })),
    [category, t],
  );
  const { name, symbol } = options.find(option => option.value === unit);

  function openList() {
    Keyboard.dismiss();
    dropdownRef.current.open();
  }

  return (
    <View>
      <SelectorButton
        side={side}
        symbol={symbol}
        title={name}
        onPress={openList}
        // The library wraps its list in one accessible view, whose rows VoiceOver cannot reach.
        accessibilityActions={options.map(option => ({
          name: option.value,
          label: option.name,
        }))}
        onAccessibilityAction={event => onSelect(event.nativeEvent.actionName)}
      />
      <Dropdown
        ref={dropdownRef}
        // The library ignores mode="modal" on most screens with a pixel ratio below 2.
        mode="auto"
        dropdownPosition="bottom"
        autoScroll={false}
        data={options}
        labelField="name"
        valueField="value"
        value={unit}
        onChange={option => onSelect(option.value)}
        renderItem={renderOption}
        renderRightIcon={() => null}
        selectedTextProps={{ style: styles.hidden }}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: t(`tools.sides.${side}`),
          ListHeaderComponent: (
            <Text role="heading" variant="title" style={styles.title}>
              {t(`tools.sides.${side}`)}
            </Text>
          ),
        }}
        activeColor={colors.primarySurface}
        backgroundColor={colors.backdrop}
        containerStyle={[styles.list, listFrame]}
      />
    </View>
  );
}

function useListFrame() {
  const { width, height } = useWindowDimensions();
  const bottom = useBottomPadding();
  const listWidth = Math.min(width - 2 * spacing.lg, MAX_LIST_WIDTH);
  return {
    bottom,
    left: (width - listWidth) / 2,
    width: listWidth,
    maxHeight: height * MAX_LIST_HEIGHT_RATIO,
  };
}

function renderOption({ name, symbol }, isSelected) {
  return (
    <OptionRow
      accessible
      aria-label={name}
      isSelected={isSelected}
      title={name}
      leading={<SymbolBadge symbol={symbol} isOnTint={isSelected} />}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    hidden: { display: 'none' },
    title: { padding: spacing.lg, paddingBottom: spacing.md },
    list: {
      position: 'absolute',
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
    },
  });
