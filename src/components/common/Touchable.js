import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** The base of every control: a role, a label, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const navigation = useContext(NavigationContext);

  // A screen receives touches until its transition ends, so a double tap could navigate twice.
  function handlePress(event) {
    if (!navigation || navigation.isFocused()) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      aria-label={label}
      role={role}
      disabled={disabled}
      onPress={handlePress}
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
