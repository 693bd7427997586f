import { useState } from 'react';

import { formatCallbackRecord } from '@/domain/export/callbackRecord';
import { createPdfFileName } from '@/domain/export/fileName';
import { renderSessionHtml } from '@/domain/export/sessionHtml';
import type { Session } from '@/domain/session';

import { useAppContext } from './useAppContext';
import { useExclusiveAction } from './useExclusiveAction';

export interface SessionExport {
  sharePdf(): void;
  shareText(): void;
  isSharing: boolean;
  error?: string;
}

export function useSessionExport(session: Session): SessionExport {
  const { exporter, errorReporter } = useAppContext().services;
  const [error, setError] = useState<string>();

  const { run, isRunning } = useExclusiveAction(async (share: () => Promise<void>) => {
    setError(undefined);
    try {
      await share();
    } catch (shareError) {
      errorReporter.reportError(shareError);
      setError(
        'The export didn’t work. The session is unchanged. Check the phone’s free storage and try again.',
      );
    }
  });

  return {
    sharePdf: () =>
      void run(() =>
        exporter.sharePdf({
          html: renderSessionHtml(session),
          fileName: createPdfFileName(session),
        }),
      ),
    shareText: () => void run(() => exporter.shareText(formatCallbackRecord(session))),
    isSharing: isRunning,
    error,
  };
}
