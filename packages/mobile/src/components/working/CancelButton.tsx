import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Appears where the submit button was, so it ignores the second half of a double tap. */
export function CancelButton({ onPress }: { onPress: () => void }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button label="Cancel" variant="outline" disabled={!isEnabled} onPress={onPress} />;
}
