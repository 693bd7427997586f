import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAlertMessage } from '@/hooks/useAlertMessage';

import { Text } from './Text';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  const ref = useAlertMessage(error);
  if (!error) return null;
  return (
    <View ref={ref}>
      <Text variant="label" color="danger" role="alert">
        {error}
      </Text>
    </View>
  );
}
