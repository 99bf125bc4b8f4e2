import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { HORIZONTAL_PADDING, LINE_HEIGHT } from '../../services/scan/textFit';
import { radii, spacing } from '../../theme/tokens';

const CORNER_RADIUS_RATIO = 0.22;

/**
 * The touch target of one block on the photo. With a `label` from `layOutLabels` it covers the block with its
 * translation. `scale` converts image pixels to points.
 */
export const OverlayBlock = memo(function OverlayBlockView({
  block,
  label,
  language,
  scale,
  rowIndex,
  isSelected,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  const { x, y, width, height, angle } = (label ?? block).box;
  const frameStyle = {
    left: x * scale,
    top: y * scale,
    width: width * scale,
    // A font that is wider than the estimate adds a line instead of losing text.
    minHeight: height * scale,
    borderRadius: Math.min(radii.field, height * scale * CORNER_RADIUS_RATIO),
    transform: [{ rotate: `${angle}deg` }],
  };
  return (
    <Pressable
      role="button"
      aria-label={label ? block.translatedText : block.text}
      aria-expanded={isSelected}
      hitSlop={Math.min(spacing.lg, (height * scale) / block.lineCount / 4)}
      onPress={() => onSelect(rowIndex)}
      style={({ pressed }) => [
        styles.block,
        frameStyle,
        label && styles.paper,
        (isSelected || pressed) && styles.selected,
      ]}
    >
      {label && (
        <Text
          color="onPaper"
          language={language}
          isCentered={label.isCentered}
          allowFontScaling={false}
          textBreakStrategy="simple"
          style={[styles.text, getTextMetrics(label.fontSize * scale)]}
        >
          {block.translatedText}
        </Text>
      )}
    </Pressable>
  );
});

function getTextMetrics(fontSize) {
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    paddingHorizontal: fontSize * HORIZONTAL_PADDING,
  };
}

const createStyles = colors =>
  StyleSheet.create({
    block: { position: 'absolute', justifyContent: 'center' },
    paper: {
      backgroundColor: colors.paper,
      boxShadow: `0 2px 6px ${colors.shadow}`,
    },
    selected: {
      zIndex: 1,
      boxShadow: `0 0 0 5px ${colors.primary}, 0 0 0 7px ${colors.primaryBorder}`,
    },
    text: { fontWeight: '600', includeFontPadding: false },
  });
