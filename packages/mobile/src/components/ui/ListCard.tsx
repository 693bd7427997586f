import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { borderWidths } from '@/theme/tokens';

import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const dividerStyle = { height: borderWidths.thin, backgroundColor: colors.divider };
  return (
    <Card variant="list">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={dividerStyle} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
