import { use } from 'react';

import { ThemeContext, type Theme } from '@/theme/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}
