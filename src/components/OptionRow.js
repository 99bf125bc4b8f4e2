import Check from 'lucide-react-native/icons/check';

import { Icon, ListRow } from './common';

/** A `ListRow` for one option of a picker. */
export function OptionRow({ isSelected, trailing, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'primary' : 'text'}
      trailing={
        <>
          {trailing}
          {isSelected && <Icon icon={Check} color="primary" />}
        </>
      }
      {...props}
    />
  );
}
