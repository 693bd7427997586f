import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { opacities, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Text under the icon, for toolbars. Like a tab's label, it ignores the font scale. */
  caption?: string;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  caption,
  color = 'text',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {caption && (
        <Text variant="captionStrong" color="textSecondary" isCentered allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  disabled: { opacity: opacities.disabled },
});
