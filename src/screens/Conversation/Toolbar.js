import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Header, IconButton } from '../../components/common';
import { useSetting } from '../../hooks/useSetting';
import { useSpeechActions } from '../../hooks/useSpeech';
import { spacing } from '../../theme/tokens';

const MAX_FONT_SCALE_WITH_LABEL = 1.3;

export function Toolbar({
  conversation,
  isChatLayout,
  onToggleLayout,
  onType,
  onSave,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [autoSpeak, setAutoSpeak] = useSetting('autoSpeak');
  const { stopSpeaking } = useSpeechActions();
  const { title, hasUnsavedTurns, isLocked, isPairValid, speechInput } =
    conversation;
  const isSaved = title !== null && !hasUnsavedTurns;
  const saveProps = {
    icon: isSaved ? BookmarkCheck : Bookmark,
    label: t(isSaved ? 'conversation.saved' : 'common.save'),
    disabled: speechInput.isActive || !(hasUnsavedTurns || isSaved),
    onPress: onSave,
  };

  function toggleAutoSpeak() {
    stopSpeaking();
    setAutoSpeak(!autoSpeak);
  }

  return (
    <Header
      dismissal="close"
      title={isLocked ? t('destinations.Conversation') : null}
    >
      <View style={styles.actions}>
        {!isLocked && (
          <>
            <IconButton
              icon={Keyboard}
              label={t('conversation.type')}
              disabled={speechInput.isActive || !isPairValid}
              onPress={() => onType('A')}
            />
            <IconButton
              role="switch"
              aria-checked={autoSpeak}
              icon={autoSpeak ? Volume2 : VolumeOff}
              label={t('conversation.autoSpeak')}
              onPress={toggleAutoSpeak}
            />
            <IconButton
              icon={isChatLayout ? Rows2 : MessagesSquare}
              label={t(
                isChatLayout
                  ? 'conversation.splitLayout'
                  : 'conversation.chatLayout',
              )}
              disabled={speechInput.isActive}
              onPress={onToggleLayout}
            />
          </>
        )}
        {fontScale > MAX_FONT_SCALE_WITH_LABEL ? (
          <IconButton color="primary" {...saveProps} />
        ) : (
          <Button
            variant={isSaved ? 'tinted' : 'secondary'}
            isCompact
            style={styles.saveButton}
            {...saveProps}
          />
        )}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  saveButton: { flexShrink: 1, marginLeft: spacing.xs },
});
