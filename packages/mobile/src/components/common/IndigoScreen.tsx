import type { ComponentProps, ReactElement } from 'react';

import { indigoTheme, ThemeContext } from '@/theme/ThemeContext';

import { Screen } from './Screen';

/** A Screen on indigo. Kit components inside it take the indigo palette, with amber as primary. */
export function IndigoScreen(props: ComponentProps<typeof Screen>): ReactElement {
  return (
    <ThemeContext value={indigoTheme}>
      <Screen {...props} />
    </ThemeContext>
  );
}
