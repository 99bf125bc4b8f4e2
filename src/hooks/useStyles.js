import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
