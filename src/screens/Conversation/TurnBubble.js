import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Spinner, Text } from '../../components/common';
import { OfflineBadge } from '../../components/OfflineBadge';
import { useIsSpeaking, useSpeechActions } from '../../hooks/useSpeech';
import { radii, spacing } from '../../theme/tokens';

const BUSY_STATUSES = ['pending', 'preparing'];
const PLACEHOLDER = '…';

/**
 * What was said in a `turn`, under its translation if `translationVariant` names a text variant.
 * Pressing a translated turn reads it aloud, unless `isReplayDisabled`.
 */
export const TurnBubble = memo(function TurnBubbleContent({
  turn,
  translationVariant,
  maxSourceLineCount,
  isOutgoing,
  isTinted,
  isReplayDisabled,
  style,
}) {
  const { t } = useTranslation();
  const { speakText, stopSpeaking } = useSpeechActions();
  const { sourceText, sourceLang, translatedText, previewText, targetLang } =
    turn;
  const isSpeaking = useIsSpeaking(translatedText);
  const replayProps = {
    label: `${translatedText} (${sourceText})`,
    accessibilityHint: t(
      isSpeaking ? 'translation.stopSpeaking' : 'translation.speak',
    ),
    onPress: toggleReading,
  };

  function toggleReading() {
    if (isSpeaking) {
      stopSpeaking();
    } else if (!isReplayDisabled) {
      speakText(translatedText, targetLang);
    }
  }

  return (
    <Card
      isTinted={isTinted}
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        style,
      ]}
      {...(translatedText ? replayProps : null)}
    >
      {translationVariant && (
        <Text
          variant={translationVariant}
          color={translatedText ? 'text' : 'textSecondary'}
          language={targetLang}
        >
          {translatedText || previewText || PLACEHOLDER}
        </Text>
      )}
      {(sourceText !== '' || !translationVariant) && (
        <View style={styles.source}>
          <Text
            variant={translationVariant ? 'caption' : 'body'}
            color="textSecondary"
            language={sourceLang}
            numberOfLines={maxSourceLineCount}
            style={styles.sourceText}
          >
            {sourceText || PLACEHOLDER}
          </Text>
          {turn.offline && translationVariant && <OfflineBadge />}
          {BUSY_STATUSES.includes(turn.status) && <Spinner />}
          {Boolean(translatedText) && (
            <Icon
              icon={isSpeaking ? CircleStop : Volume2}
              color={isSpeaking ? 'primary' : 'textSecondary'}
              size={16}
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceText: { flexGrow: 1, flexShrink: 1 },
});
