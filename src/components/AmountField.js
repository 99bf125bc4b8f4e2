import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFittedAmountProps } from '../hooks/useFittedAmountProps';
import { useLanguageTag } from '../hooks/useLanguageTag';
import { useStyles } from '../hooks/useStyles';
import {
  MAX_AMOUNT_TEXT_LENGTH,
  normalizeAmountText,
} from '../services/tools/amounts';
import { groupDigits } from '../services/tools/numberFormat';
import { MIN_TOUCH_SIZE, spacing, typography } from '../theme/tokens';
import { Text, TextInput } from './common';

// A field groups with narrow spaces. With commas, deleting the last digit of `1,250` would leave a decimal.
const PUNCTUATION_SPACE = '\u2008';
const ENTERED_CHARACTER_PATTERN = /[^\u2008]/;

/** Groups the digits of a plain number, and lets any other `text` through for the parser to read. */
function createAmountMask(text) {
  return text
    .replaceAll(PUNCTUATION_SPACE, '')
    .replace(/^\u2212?\d+(?=([.,]\d*)?$)/, integer =>
      groupDigits(integer, PUNCTUATION_SPACE),
    )
    .split('')
    .map(character =>
      character === PUNCTUATION_SPACE ? character : ENTERED_CHARACTER_PATTERN,
    );
}

/** A large numeric field. `input` comes from `useAmountInput`, `prompt` fills the empty field, and `children` follow the number. */
export function AmountField({
  input,
  fontSize,
  prompt,
  style,
  inputStyle,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  const languageTag = useLanguageTag();
  const { value, onChangeText } = useMaskedInputProps({
    value: input.text,
    mask: createAmountMask,
    onChangeText: (_maskedText, text) => input.setText(text),
  });
  const { style: fittedStyle, ...fittedProps } = useFittedAmountProps(
    value,
    fontSize,
  );
  // iOS misaligns a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = fittedStyle;
  const sizeStyle = { ...fontStyle, height: lineHeight };
  return (
    <View style={[styles.field, style]}>
      <TextInput
        variant="amount"
        inputMode="decimal"
        // On iOS this adds a Done button above the number pad, which has no return key.
        enterKeyHint="done"
        autoComplete="off"
        maxLength={MAX_AMOUNT_TEXT_LENGTH}
        placeholder={prompt ?? '0'}
        value={value}
        onChangeText={onChangeText}
        onBlur={() =>
          input.setText(normalizeAmountText(input.text, languageTag))
        }
        style={[
          styles.input,
          sizeStyle,
          prompt && !value && [styles.prompt, { fontSize: lineHeight / 2 }],
          input.errorCode && styles.invalid,
          inputStyle,
        ]}
        {...fittedProps}
        {...props}
      />
      {children}
    </View>
  );
}

/** The inline error of `input`, if it has one. */
export function AmountError({ input }) {
  const { t } = useTranslation();
  const message = input.errorCode && t(`tools.errors.${input.errorCode}`);
  useAnnouncement(message);
  return (
    message && (
      <Text role="alert" variant="label" color="error">
        {message}
      </Text>
    )
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
    prompt: {
      fontWeight: typography.longText.fontWeight,
      letterSpacing: 0,
    },
    invalid: { color: colors.error },
  });
