import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_ICONS = { back: ChevronLeft, close: X };

/** `dismissal` is `back` or `close`, and is omitted on a tab. `children` appear at the end. */
export function Header({ title, dismissal, leading, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {dismissal && (
        <IconButton
          icon={DISMISS_ICONS[dismissal]}
          color="text"
          size={24}
          label={t(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
          style={styles.dismissButton}
        />
      )}
      {leading}
      <View style={[styles.content, hasLargeText && styles.wrappingContent]}>
        <View style={hasLargeText ? styles.wrappingTitle : styles.title}>
          {Boolean(title) && (
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  dismissButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flex: 1 },
  wrappingContent: { flexWrap: 'wrap' },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
