import { useFocusEffect, useRouter, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Returns a function that opens a screen and resolves when the user is back on this one. */
export function useAwaitedNavigation(): (href: Href) => Promise<void> {
  const router = useRouter();
  const resolveVisit = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      resolveVisit.current?.();
      resolveVisit.current = null;
    }, []),
  );

  return (href) =>
    new Promise((resolve) => {
      resolveVisit.current = resolve;
      router.navigate(href);
    });
}
