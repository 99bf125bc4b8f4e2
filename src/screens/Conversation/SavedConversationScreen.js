import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  Spinner,
  Text,
  useBottomPadding,
} from '../../components/common';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useTextActions } from '../../hooks/useTextActions';
import { spacing } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';
import { ChatTranscript } from './ChatTranscript';

export function SavedConversationScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { conversations } = useServices();
  const requestConfirmation = useConfirmation();
  const getLanguageName = useLanguageName();
  const { shareText } = useTextActions();
  const paddingBottom = useBottomPadding();
  const query = useQuery({
    queryKey: ['history', 'session', id],
    queryFn: () => conversations.getSession(id),
  });
  const session = query.data;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.delete.title'),
      message: t('conversation.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      conversations.deleteSession(id).then(
        () => navigation.goBack(),
        () => showErrorToast(t('common.changeNotSaved')),
      );
    }
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={[styles.content, { paddingBottom }]}
      header={
        <Header
          title={session?.title ?? t('destinations.Conversation')}
          dismissal="back"
        >
          {session && (
            <>
              <IconButton
                icon={Share2}
                label={t('common.share')}
                onPress={() =>
                  shareText(formatTranscript(session, getLanguageName))
                }
                style={styles.action}
              />
              <IconButton
                icon={Trash2}
                label={t('conversation.delete.action')}
                onPress={confirmDeletion}
                style={styles.action}
              />
            </>
          )}
        </Header>
      }
    >
      <SessionContent query={query} />
    </Screen>
  );
}

function SessionContent({
  query: { data: session, isPending, isError, refetch },
}) {
  const { t, i18n } = useTranslation();
  const getLanguageName = useLanguageName();
  if (isPending) {
    return <Spinner style={styles.spinner} />;
  }
  if (isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t('errors.unknown.title')}
        message={t('errors.unknown.message')}
      >
        <Button label={t('common.retry')} onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!session) {
    return (
      <EmptyState
        icon={MessageSquareOff}
        title={t('conversation.missing.title')}
        message={t('conversation.missing.message')}
      />
    );
  }
  const summary = [
    [session.langA, session.langB].map(getLanguageName).join(' – '),
    dayjs(session.createdAt).locale(i18n.language).format('D MMM YYYY'),
    t('conversation.turnCount', { count: session.turns.length }),
  ];
  return (
    <>
      <Text variant="caption" color="textSecondary" style={styles.summary}>
        {summary.join(' · ')}
      </Text>
      <ChatTranscript turns={session.turns} startsAtFirstTurn />
    </>
  );
}

/** Returns the title, then one paragraph for each turn: what was said, and its translation. */
function formatTranscript({ title, turns }, getLanguageName) {
  const paragraphs = turns.map(turn => {
    const original = `${getLanguageName(turn.sourceLang)}: ${turn.sourceText}`;
    return turn.translatedText
      ? `${original}\n→ ${turn.translatedText}`
      : original;
  });
  return [title, ...paragraphs].join('\n\n');
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: 0 },
  action: { marginRight: -spacing.sm },
  spinner: { flex: 1 },
  summary: { paddingHorizontal: spacing.lg },
});
