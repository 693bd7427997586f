import { useState } from 'react';

import { useAppContext } from './useAppContext';

interface OpenLink {
  openLink(open: () => Promise<unknown>): void;
  hasFailed: boolean;
}

/** Tracks whether the system failed to open a page outside the app. */
export function useOpenLink(): OpenLink {
  const { errorReporter } = useAppContext().services;
  const [hasFailed, setHasFailed] = useState(false);

  function openLink(open: () => Promise<unknown>): void {
    setHasFailed(false);
    open().catch((error: unknown) => {
      errorReporter.reportError(error);
      setHasFailed(true);
    });
  }
  return { openLink, hasFailed };
}
