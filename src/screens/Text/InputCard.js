import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  Card,
  IconButton,
  Overline,
  Switch,
  Text,
  TextInput,
} from '../../components/common';
import { MAX_TEXT_LENGTH } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme/tokens';
import { countCharacters } from '../../utils/text';
import { showErrorToast } from '../../utils/toast';

export function InputCard({ draft, inputRef, detectedLang }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const getLanguageName = useLanguageName();
  const hasLargeText = useHasLargeText();
  const [source] = useSetting('sourceLang');
  const text = useStore(draft, state => state.text);
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_TEXT_LENGTH;

  function setText(nextText) {
    draft.setState({ text: nextText });
  }

  async function appendClipboardText() {
    const clipboardText = await clipboard.readText();
    if (clipboardText) {
      setText(
        /\S$/.test(text) ? `${text} ${clipboardText}` : text + clipboardText,
      );
    } else {
      showErrorToast(t('text.clipboardEmpty'));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Overline
          color={detectedLang ? 'primary' : 'textSecondary'}
          style={hasLargeText ? styles.fullWidth : styles.language}
        >
          {detectedLang
            ? t('text.detected', { language: getLanguageName(detectedLang) })
            : getLanguageName(source)}
        </Overline>
        <AutoDetectSwitch />
      </View>
      <TextInput
        ref={inputRef}
        multiline
        variant="longText"
        language={detectedLang ?? source}
        label={t('text.input')}
        placeholder={t('text.placeholder')}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {excessCount > 0 && (
        <Text role="alert" variant="label" color="error">
          {t('text.tooLong', { count: excessCount })}
        </Text>
      )}
      <View style={[styles.row, styles.actions]}>
        {text !== '' && (
          <IconButton
            variant="outlined"
            icon={X}
            size={16}
            label={t('text.clear')}
            onPress={() => setText('')}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={ClipboardPaste}
          label={t('text.paste')}
          onPress={appendClipboardText}
        />
        <Text
          variant="caption"
          color={excessCount > 0 ? 'error' : 'textSecondary'}
          style={styles.counter}
        >
          {t('text.counter', { characterCount, limit: MAX_TEXT_LENGTH })}
        </Text>
      </View>
    </Card>
  );
}

function AutoDetectSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [autoDetect, setAutoDetect] = useSetting('autoDetect');
  return (
    <>
      <Text variant="caption" color="textSecondary" style={styles.switchLabel}>
        {t(isOnline ? 'text.autoDetect' : 'text.autoDetectOffline')}
      </Text>
      <Switch
        label={t('text.autoDetect')}
        value={autoDetect && isOnline}
        disabled={!isOnline}
        onValueChange={setAutoDetect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  language: { maxWidth: '45%' },
  fullWidth: { width: '100%' },
  input: { minHeight: 78, maxHeight: 182 },
  actions: { marginTop: spacing.xs },
  counter: { flexGrow: 1, textAlign: 'right' },
  switchLabel: { flex: 1, textAlign: 'right' },
});
