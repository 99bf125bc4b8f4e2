import { useTheme } from '../../context/ThemeContext';

/** Draws a lucide `icon`. `color` names a palette entry. */
export function Icon({
  icon: LucideIcon,
  color = 'textSecondary',
  size = 20,
  isFilled = false,
}) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      style={{ minWidth: size }}
    />
  );
}
