import { useTranslation } from 'react-i18next';

import { useRemainingQuota } from '../hooks/useRemainingQuota';
import { Badge } from './common';

/** Shows a free user how much of `kind`, `translations` or `scans`, is left today. */
export function QuotaBadge({ kind }) {
  const { t } = useTranslation();
  const count = useRemainingQuota()?.[kind];
  if (count === undefined) {
    return null;
  }
  return (
    <Badge
      tone={count === 0 ? 'warning' : 'neutral'}
      label={t('translation.remainingToday', { count })}
    />
  );
}
