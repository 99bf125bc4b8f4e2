import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Text } from './Text';

/** A modal card, visible while it is mounted. The backdrop and Android's back button call `onClose`. */
export function Dialog({ title, message, onClose, children }) {
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View aria-modal onAccessibilityEscape={onClose} style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    backdrop: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.backdrop,
    },
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      pointerEvents: 'box-none',
    },
    card: {
      width: '100%',
      maxWidth: 380,
      maxHeight: '85%',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    header: { gap: spacing.sm, marginBottom: spacing.md },
  });
