import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Dialog, Text } from '../../components/common';
import { MAX_TEXT_LENGTH } from '../../config/limits';
import { LANGUAGES_BY_CODE } from '../../constants/languages';
import { spacing } from '../../theme/tokens';
import { countCharacters } from '../../utils/text';
import { DialogField } from './DialogField';
import { getPrompts } from './getPrompts';

/** Takes a turn from the keyboard. `draft` is `{ speaker, text }`. */
export function TypingDialog({
  languages,
  draft,
  onChange,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const language = languages[draft.speaker];
  const prompts = getPrompts(language);
  const excessCount = countCharacters(draft.text) - MAX_TEXT_LENGTH;
  return (
    <Dialog title={prompts.type} onClose={onClose}>
      <View role="radiogroup" style={styles.speakers}>
        {Object.entries(languages).map(([speaker, code]) => (
          <Chip
            key={speaker}
            label={LANGUAGES_BY_CODE[code].nativeName}
            isSelected={speaker === draft.speaker}
            onPress={() => onChange({ ...draft, speaker })}
          />
        ))}
      </View>
      <DialogField
        autoFocus
        language={language}
        label={t('conversation.message')}
        value={draft.text}
        onChangeText={text => onChange({ ...draft, text })}
      />
      {excessCount > 0 && (
        <Text role="alert" variant="label" color="error">
          {t('text.tooLong', { count: excessCount })}
        </Text>
      )}
      <Button
        icon={Languages}
        label={prompts.translate}
        disabled={draft.text.trim() === '' || excessCount > 0}
        onPress={onSubmit}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  speakers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
