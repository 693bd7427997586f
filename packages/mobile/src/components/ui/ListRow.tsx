import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  /** A control or value at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  accessory,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={disabled ? 'textMuted' : 'primary'} />}
      <View style={styles.text}>
        <Text color={disabled ? 'textMuted' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="sm" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
