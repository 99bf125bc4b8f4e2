import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme/tokens';
import { getDirectionStyle } from './Text';

/** An input in the theme's colours and type, without a frame. */
export function TextInput({
  label,
  variant = 'body',
  language,
  style,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      // iOS misaligns a single line that has a line height.
      style={[
        styles.input,
        font,
        props.multiline && { lineHeight },
        { color: colors.text },
        getDirectionStyle(language),
        style,
      ]}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { minWidth: 0, padding: 0 } });
