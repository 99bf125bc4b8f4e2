import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from './common';

export function RadioMark({ isSelected }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'primary' : 'textSecondary'}
      size={24}
    />
  );
}
