import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { useIsShort } from '../../hooks/useIsShort';
import { spacing } from '../../theme/tokens';
import { getPrompts } from './getPrompts';
import {
  GuestNotice,
  GuestTurnNotice,
  OwnerNotice,
  OwnerTurnNotice,
} from './Notices';
import {
  canSpeak,
  InputButton,
  InputCaption,
  LanguageButton,
} from './SpeakerControls';
import { TurnBubble } from './TurnBubble';

const MAX_LARGE_TEXT_LENGTH = 90;

/** What one `speaker` sees in the face-to-face layout: the transcript and controls in that speaker's language. */
export function Half({ conversation, speaker, onType }) {
  const { turns, languages, speechInput, isPairValid, retryTurn } =
    conversation;
  const scrollRef = useRef(null);
  const isShort = useIsShort();
  const Notice = speaker === 'A' ? OwnerNotice : GuestNotice;
  const TurnNotice = speaker === 'A' ? OwnerTurnNotice : GuestTurnNotice;
  const lastIncomingTurn = turns.findLast(turn => turn.speaker !== speaker);
  const showsInstruction =
    turns.length === 0 &&
    isPairValid &&
    canSpeak(conversation, speaker) &&
    !speechInput.errorCode;

  return (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.transcript}
        onContentSizeChange={() => scrollRef.current.scrollToEnd()}
      >
        {showsInstruction && (
          <Text
            variant={isShort ? 'longText' : 'translation'}
            color="textSecondary"
            language={languages[speaker]}
            isCentered
            style={styles.instruction}
          >
            {getPrompts(languages[speaker]).instruction}
          </Text>
        )}
        {turns.map(turn => (
          <Fragment key={turn.id}>
            <HalfTurn
              turn={turn}
              viewer={speaker}
              isProminent={turn === lastIncomingTurn && !isShort}
              isReplayDisabled={speechInput.isActive}
            />
            <TurnNotice turn={turn} onRetry={retryTurn} />
          </Fragment>
        ))}
        <Notice conversation={conversation} onType={onType} />
      </ScrollView>
      <View style={styles.controls}>
        <View style={styles.side}>
          <LanguageButton conversation={conversation} speaker={speaker} />
        </View>
        <InputButton
          conversation={conversation}
          speaker={speaker}
          onType={onType}
        />
        <InputCaption
          conversation={conversation}
          speaker={speaker}
          style={styles.caption}
        />
      </View>
    </>
  );
}

/** Shows the `viewer`'s own turn as it was said, and the other speaker's turn with its translation. */
function HalfTurn({ turn, viewer, isProminent, isReplayDisabled }) {
  if (turn.speaker === viewer) {
    return (
      <TurnBubble
        turn={turn}
        isOutgoing
        isTinted={viewer === 'B'}
        isReplayDisabled={isReplayDisabled}
        style={styles.outgoing}
      />
    );
  }
  const isLarge =
    isProminent && turn.sourceText.length <= MAX_LARGE_TEXT_LENGTH;
  const variant = isLarge ? 'translation' : 'heading';
  return (
    <TurnBubble
      turn={turn}
      translationVariant={turn.status === 'failed' ? null : variant}
      // A long original would scroll its translation out of view.
      maxSourceLineCount={isLarge ? 2 : 1}
      isReplayDisabled={isReplayDisabled}
    />
  );
}

const styles = StyleSheet.create({
  transcript: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  instruction: { marginVertical: 'auto', paddingHorizontal: spacing.lg },
  outgoing: { backgroundColor: 'transparent', boxShadow: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { flex: 1, alignItems: 'flex-start' },
  caption: { flex: 1, textAlign: 'right' },
});
