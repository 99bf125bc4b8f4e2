import { useTranslation } from 'react-i18next';

import { useFittedAmountProps } from '../hooks/useFittedAmountProps';
import { Text } from './common';

/** A formatted result that shrinks to fit its line. A null `text` shows a dash. */
export function AmountText({ text, fontSize, color = 'primary' }) {
  const { t } = useTranslation();
  const displayedText = text ?? '–';
  return (
    <Text
      variant="amount"
      color={text ? color : 'textSecondary'}
      aria-label={text ? undefined : t('tools.noResult')}
      selectable={Boolean(text)}
      {...useFittedAmountProps(displayedText, fontSize)}
    >
      {displayedText}
    </Text>
  );
}
