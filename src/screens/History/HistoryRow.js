import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '../../components/common';
import { OfflineBadge } from '../../components/OfflineBadge';
import { StarButton } from '../../components/StarButton';
import { useServices } from '../../context/ServicesContext';
import { useHistoryDeletion } from '../../hooks/useHistoryDeletion';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLanguageName } from '../../hooks/useLanguageName';
import { spacing } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';
import { formatTime } from './days';
import { MODE_ICONS } from './modeIcons';
import { SwipeToDelete } from './SwipeToDelete';
import { Thumbnail } from './Thumbnail';

const MAX_EXCERPT_LENGTH = 200;

export const HistoryRow = memo(function HistoryRow({ item }) {
  return item.kind === 'session' ? (
    <SessionRow session={item} />
  ) : (
    <EntryRow entry={item} />
  );
});

function EntryRow({ entry }) {
  const { t } = useTranslation();
  const { history } = useServices();
  const sourceExcerpt = createExcerpt(entry.sourceText);
  const translatedExcerpt = createExcerpt(entry.translatedText);

  function toggleStar() {
    history
      .setStarred(entry.id, !entry.starred)
      .catch(() => showErrorToast(t('common.changeNotSaved')));
  }

  return (
    <ItemCard
      item={entry}
      route="HistoryEntry"
      arrow="→"
      badge={entry.offline && <OfflineBadge />}
      label={`${sourceExcerpt}, ${translatedExcerpt}, ${t(`history.modes.${entry.mode}`)}`}
      cornerButton={
        <StarButton
          isStarred={entry.starred}
          onPress={toggleStar}
          style={styles.cornerButton}
        />
      }
    >
      {Boolean(entry.imageThumbPath) && (
        <Thumbnail path={entry.imageThumbPath} size={48} />
      )}
      <View style={styles.texts}>
        <Text
          color="textSecondary"
          language={entry.sourceLang}
          numberOfLines={1}
        >
          {sourceExcerpt}
        </Text>
        <Text
          variant="bodyStrong"
          language={entry.targetLang}
          numberOfLines={2}
        >
          {translatedExcerpt}
        </Text>
      </View>
    </ItemCard>
  );
}

function SessionRow({ session }) {
  const { t } = useTranslation();
  const turnCountText = t('history.turnCount', { count: session.turnCount });

  return (
    <ItemCard
      item={session}
      route="SavedConversation"
      arrow="⇄"
      badge={<Badge tone="primary" label={turnCountText} />}
      label={`${session.title}, ${t('history.savedConversation')}, ${turnCountText}`}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {session.title}
        </Text>
        <Text color="textSecondary" numberOfLines={1}>
          {session.sourceText}
        </Text>
      </View>
    </ItemCard>
  );
}

/** `cornerButton` is a sibling of the card, because a screen reader cannot reach a button inside a button. */
function ItemCard({
  item,
  route,
  arrow,
  label,
  badge,
  cornerButton,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  const isNarrow = useIsNarrow();
  const { deleteItem } = useHistoryDeletion();
  const languages = `${getLanguageName(item.sourceLang)} ${arrow} ${getLanguageName(item.targetLang)}`;
  const time = formatTime(item.createdAt);
  const isSwipingRef = useRef(false);

  // The card moves with the pointer, so the release that ends a swipe can also count as a press.
  function openItem() {
    if (!isSwipingRef.current) {
      navigation.navigate(route, { id: item.id });
    }
    isSwipingRef.current = false;
  }

  return (
    <SwipeToDelete
      onDelete={() => deleteItem(item)}
      onSwipeChange={isSwiping => (isSwipingRef.current = isSwiping)}
    >
      <Card
        label={`${label}, ${languages}, ${time}`}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => deleteItem(item)}
        onPress={openItem}
        style={styles.card}
      >
        <View style={styles.details}>
          <Icon icon={MODE_ICONS[item.mode]} size={16} />
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.languages}
          >{`${languages} ·\u00a0${time}`}</Text>
        </View>
        <View style={styles.body}>
          {children}
          {!isNarrow && badge}
        </View>
        {isNarrow && badge && <View style={styles.body}>{badge}</View>}
      </Card>
      {cornerButton}
    </SwipeToDelete>
  );
}

function createExcerpt(text) {
  return text
    .slice(0, MAX_EXCERPT_LENGTH)
    .trim()
    .replace(/\s*\n\s*/g, ' · ');
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xxl,
  },
  languages: { flexShrink: 1, marginLeft: spacing.xs },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  cornerButton: {
    position: 'absolute',
    top: 0,
    right: spacing.lg + spacing.xs,
  },
});
