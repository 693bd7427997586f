import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH } from '@/domain/signIn';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, sizes } from '@/theme/tokens';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One box per digit, under a single input that receives typing, paste and autofill. */
export function CodeField({ code, hasError, onChangeText }: CodeFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (isFocused && index === code.length) return colors.primary;
    return hasError ? colors.danger : colors.border;
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    borderRadius: radius.field,
    borderWidth: borderWidths.thick,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less, which would prevent paste.
  input: { opacity: 0.02, color: 'transparent' },
});
