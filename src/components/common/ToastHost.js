import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_RENDERERS = {
  success: ({ text1 }) => <ToastMessage icon={CircleCheck} message={text1} />,
  error: ({ text1 }) => <ToastMessage icon={CircleAlert} message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + spacing.xs} />;
}

function ToastMessage({ icon, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.toast}>
      <Icon icon={icon} color="background" />
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: '90%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.text,
      borderRadius: radii.button,
      // The toast covers the header, whose buttons stay usable.
      pointerEvents: 'none',
    },
    message: { flexShrink: 1 },
  });
