import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** The base of every control: a role, a label, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      aria-label={label}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
