import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  IconButton,
  Overline,
  Text,
  TextInput,
} from '../../components/common';
import { useIsShort } from '../../hooks/useIsShort';
import { useLanguageName } from '../../hooks/useLanguageName';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

const MAX_SHORT_TEXT_LENGTH = 80;

/** The growing transcript. Its last word is muted, because the recogniser may still revise it. */
export function LiveTranscriptCard({ language, transcript, onLayout }) {
  const { t } = useTranslation();
  const isCompact = useIsShort() || transcript.length > MAX_SHORT_TEXT_LENGTH;
  const variant = isCompact ? 'translation' : 'display';
  const lastWordIndex = transcript.lastIndexOf(' ') + 1;
  return (
    <TranscriptCard
      language={language}
      onLayout={onLayout}
      accessory={
        <Badge tone="success" icon={AudioLines} label={t('voice.listening')} />
      }
    >
      <Text
        variant={variant}
        language={language}
        style={!isCompact && styles.spacious}
      >
        {transcript.slice(0, lastWordIndex)}
        <Text variant={variant} color="textSecondary">
          {transcript
            ? `${transcript.slice(lastWordIndex).replace(/[.,?!]$/, '')}…`
            : t('voice.speakNow')}
        </Text>
      </Text>
    </TranscriptCard>
  );
}

/** The final transcript, which the user can correct, or replace by typing. */
export function EditableTranscriptCard({
  language,
  text,
  placeholder,
  inputRef,
  onChangeText,
}) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  return (
    <TranscriptCard
      language={language}
      accessory={
        text !== '' && (
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              size={18}
              label={t('voice.correct')}
              onPress={() => inputRef.current.focus()}
            />
            <IconButton
              icon={X}
              label={t('voice.clear')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    >
      <TextInput
        ref={inputRef}
        multiline
        variant={text === '' ? 'translation' : 'longText'}
        language={language}
        label={t('voice.transcript')}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, text === '' && !isShort && styles.spacious]}
      />
    </TranscriptCard>
  );
}

function TranscriptCard({ language, accessory, onLayout, children }) {
  const getLanguageName = useLanguageName();
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.header}>
        <Overline style={styles.language}>{getLanguageName(language)}</Overline>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  language: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  spacious: { minHeight: 112 },
  input: { minHeight: 52, maxHeight: 182 },
});
