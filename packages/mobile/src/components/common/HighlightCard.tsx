import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { indigoTheme, ThemeContext } from '@/theme/ThemeContext';
import { radius, shadows, spacing } from '@/theme/tokens';

interface HighlightCardProps {
  icon: IconName;
  heading: string;
  children: ReactNode;
}

/** The indigo card with an amber heading, for what the mechanic should see first. */
export function HighlightCard({ icon, heading, children }: HighlightCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column style={[styles.card, { backgroundColor: colors.highlightCard }]}>
      <ThemeContext value={indigoTheme}>
        <Row>
          <Icon name={icon} size="xs" color="accent" />
          <Text variant="overline" color="accent" role="heading">
            {heading}
          </Text>
        </Row>
        {children}
      </ThemeContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, boxShadow: shadows.card },
});
