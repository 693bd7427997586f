import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text variant="label" color="danger" role="alert">
      {error}
    </Text>
  );
}
