import { Text } from './common';

const MAX_SHORT_TEXT_LENGTH = 120;

/** A translation in large type, which steps down when the text is long. */
export function TranslationText({ text, language }) {
  return (
    <Text
      selectable
      variant={text.length > MAX_SHORT_TEXT_LENGTH ? 'longText' : 'translation'}
      language={language}
    >
      {text}
    </Text>
  );
}
