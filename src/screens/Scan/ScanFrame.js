import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, useBottomPadding } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

export const SHEET_OVERLAP = radii.card;

/** A screen without margins, under a `TopBar`. */
export function ScanFrame({ children, ...topBarProps }) {
  const styles = useStyles(createStyles);
  return (
    <Screen
      isScrollable={false}
      header={<TopBar {...topBarProps} />}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

export function TopBar({ languageControl, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.topBar}>
      <IconButton
        icon={X}
        color="text"
        size={24}
        label={t('common.close')}
        // Not `goBack`, which returns from a result to the viewfinder.
        onPress={() => navigation.pop()}
      />
      {languageControl}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The panel under a photo. Its rounded corners overlap the photo by `SHEET_OVERLAP`. */
export function Sheet({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.sheet, { paddingBottom: useBottomPadding() }]}>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
    topBar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      padding: spacing.xs,
      paddingBottom: spacing.sm,
    },
    action: { width: MIN_TOUCH_SIZE },
    sheet: {
      gap: spacing.md,
      marginTop: -SHEET_OVERLAP,
      padding: spacing.lg,
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 16px ${colors.backdrop}`,
    },
  });
