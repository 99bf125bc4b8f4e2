import { useTranslation } from 'react-i18next';

import { convertToUpperCase } from '../../utils/text';
import { Text } from './Text';

export function Overline({ children, color = 'textSecondary', ...props }) {
  const { i18n } = useTranslation();
  return (
    <Text variant="overline" color={color} {...props}>
      {convertToUpperCase(children, i18n.language)}
    </Text>
  );
}
