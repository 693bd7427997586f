import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

/** Scrolls a view into the enclosing FormScrollView. It is null outside one, as in a footer. */
export const ScrollIntoViewContext = createContext<((view: View | null) => void) | null>(null);

/** Announces each new `message`, and scrolls the view that takes the returned ref into sight. */
export function useAlertMessage(message: string | null | undefined): RefObject<View | null> {
  const ref = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAnnouncement(message);

  useEffect(() => {
    if (message) scrollIntoView?.(ref.current);
  }, [message, scrollIntoView]);

  return ref;
}
