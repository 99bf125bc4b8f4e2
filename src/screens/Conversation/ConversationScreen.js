import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/common';
import { ChatLayout } from './ChatLayout';
import { LockedLayout } from './LockedLayout';
import { SaveDialog } from './SaveDialog';
import { SplitLayout } from './SplitLayout';
import { Toolbar } from './Toolbar';
import { TypingDialog } from './TypingDialog';
import { useConversation } from './useConversation';

export function ConversationScreen({ navigation }) {
  const conversation = useConversation();
  const insets = useSafeAreaInsets();
  const [isChatLayout, setIsChatLayout] = useState(false);
  const [dialog, setDialog] = useState(null);
  // Kept here, so that closing the typing dialog loses no text.
  const [draft, setDraft] = useState({ speaker: 'A', text: '' });
  const UnlockedLayout = isChatLayout ? ChatLayout : SplitLayout;
  const Layout = conversation.isLocked ? LockedLayout : UnlockedLayout;
  const closeDialog = () => setDialog(null);

  usePreventRemove(conversation.hasUnsavedTurns, ({ data }) =>
    setDialog({
      name: 'save',
      onLeave: () => navigation.dispatch(data.action),
    }),
  );

  function openTypingDialog(speaker) {
    const { speechInput, inputSpeaker } = conversation;
    const interruptedText =
      speaker === inputSpeaker ? speechInput.transcript : '';
    setDraft({ speaker, text: draft.text || interruptedText });
    setDialog({ name: 'typing' });
  }

  function submitDraft() {
    conversation.addTurn(draft.speaker, draft.text.trim());
    setDraft({ ...draft, text: '' });
    closeDialog();
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <Layout
        conversation={conversation}
        onType={openTypingDialog}
        toolbar={
          <Toolbar
            conversation={conversation}
            isChatLayout={isChatLayout}
            onToggleLayout={() => setIsChatLayout(!isChatLayout)}
            onType={openTypingDialog}
            onSave={() => setDialog({ name: 'save' })}
          />
        }
      />
      {dialog?.name === 'typing' && !conversation.isLocked && (
        <TypingDialog
          languages={conversation.languages}
          draft={draft}
          onChange={setDraft}
          onSubmit={submitDraft}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'save' && (
        <SaveDialog
          conversation={conversation}
          onLeave={dialog.onLeave}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
});
