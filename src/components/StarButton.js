import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconButton } from './common';

export function StarButton({ isStarred, ...props }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Star}
      isFilled={isStarred}
      color={isStarred ? 'primary' : 'textSecondary'}
      label={t(isStarred ? 'translation.unstar' : 'translation.star')}
      {...props}
    />
  );
}
