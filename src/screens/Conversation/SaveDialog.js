import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Overline, Text } from '../../components/common';
import { showToast } from '../../utils/toast';
import { DialogField } from './DialogField';

const MAX_TITLE_LENGTH = 80;

/** Asks for a title and saves. With `onLeave`, it also offers to discard, and leaves after either choice. */
export function SaveDialog({ conversation, onLeave, onClose }) {
  const { t } = useTranslation();
  const defaultTitle = conversation.title ?? suggestTitle(conversation.turns);
  const [title, setTitle] = useState(defaultTitle);
  const stringGroup = onLeave ? 'leave' : 'save';
  const save = useMutation({
    mutationFn: () =>
      conversation.saveSession(collapseWhitespace(title) || defaultTitle),
    onSuccess() {
      showToast(t('conversation.savedToHistory'));
      closeAndLeave();
    },
  });

  function closeAndLeave() {
    onClose();
    onLeave?.();
  }

  return (
    <Dialog
      title={t(`conversation.${stringGroup}.title`)}
      message={t(`conversation.${stringGroup}.message`)}
      onClose={onClose}
    >
      <Overline>{t('conversation.save.field')}</Overline>
      <DialogField
        selectTextOnFocus
        label={t('conversation.save.field')}
        maxLength={MAX_TITLE_LENGTH}
        placeholder={defaultTitle}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={title}
        onChangeText={setTitle}
      />
      {save.isError && (
        <Text role="alert" variant="label" color="error">
          {t('conversation.save.failed')}
        </Text>
      )}
      <Button
        label={t('conversation.save.action')}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
      {onLeave && (
        <Button
          variant="secondary"
          label={t('conversation.leave.discard')}
          onPress={closeAndLeave}
        />
      )}
      <Button
        variant={onLeave ? 'text' : 'secondary'}
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the start of the first turn, in the language of speaker A. */
function suggestTitle([{ speaker, sourceText, translatedText }]) {
  const text = (speaker === 'B' && translatedText) || sourceText;
  const singleLine = collapseWhitespace(text);
  return singleLine.length > MAX_TITLE_LENGTH
    ? `${singleLine.slice(0, MAX_TITLE_LENGTH - 1).replace(/ \S*$/, '')}…`
    : singleLine;
}
