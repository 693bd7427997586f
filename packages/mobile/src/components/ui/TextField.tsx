import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { sanitizeText } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, sizes, spacing, typography } from '@/theme/tokens';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Content inside the frame: before, after and below the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  footer,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          (isFocused || !!error) && { boxShadow: `0 0 0 ${borderWidths.thin}px ${borderColor}` },
        ]}
      >
        <Row>
          {leading}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            onChangeText={(text) => onChangeText?.(sanitizeText(text))}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              props.multiline && styles.multiline,
              !!footer && styles.aboveFooter,
              { color: colors.text },
              style,
            ]}
            {...props}
          />
          {trailing}
        </Row>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: borderWidths.thin,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineField,
    maxHeight: sizes.multilineField * 2.5,
    textAlignVertical: 'top',
  },
  aboveFooter: { minHeight: sizes.multilineField - spacing.xl, paddingBottom: 0 },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
