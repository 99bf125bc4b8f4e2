import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

/** A full-width row. A swipe to the left calls `onDelete`, and the row slides back if that resolves to false. */
export function SwipeToDelete({ onDelete, onSwipeChange, children }) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);

  async function requestDeletion() {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={4}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      onSwipeableWillOpen={requestDeletion}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const renderDeleteAction = () => <DeleteAction />;

function DeleteAction() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.action}>
      <Icon icon={Trash2} color="onError" />
      <Text variant="label" color="onError">
        {t('common.delete')}
      </Text>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: { marginBottom: spacing.sm },
    // Opaque, so that the action does not show through a pressed row.
    content: {
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.background,
    },
    action: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: 80,
      marginRight: spacing.lg,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.error,
      borderRadius: radii.card,
    },
  });
