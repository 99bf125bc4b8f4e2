import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme/tokens';
import { isRightToLeft } from '../../utils/languages';

// Large type is already legible, so it grows less than body text with the system's text size.
const LARGE_FONT_SIZE = 20;

/** `color` names a palette entry. `language` is the code of translated content, and sets its direction. */
export function Text({
  variant = 'body',
  color = 'text',
  language,
  isCentered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={
        typography[variant].fontSize < LARGE_FONT_SIZE ? 2 : 1.5
      }
      style={[
        typography[variant],
        { color: colors[color] },
        getDirectionStyle(language),
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function getDirectionStyle(language) {
  return language && isRightToLeft(language) ? styles.rightToLeft : null;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
