import type { ConfirmDialog } from '@/services/confirmDialog';

export function createFakeConfirmDialog(): ConfirmDialog {
  return {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  };
}
