import { act, renderHook } from '@testing-library/react-native';

import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';
import { buildSession } from '@/testing/sessions';

import { useSessionExport } from './useSessionExport';

async function renderExport() {
  const device = await loadTestDevice();
  const { result } = renderHook(() => useSessionExport(buildSession()), {
    wrapper: createWrapper(device),
  });
  return { result, sharePdf: jest.mocked(device.services.exporter.sharePdf) };
}

test('a double tap exports once', async () => {
  const { result, sharePdf } = await renderExport();
  await act(async () => {
    result.current.sharePdf();
    result.current.sharePdf();
  });
  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test('a failed export is explained', async () => {
  const { result, sharePdf } = await renderExport();
  sharePdf.mockRejectedValue(new Error('No space left'));
  await act(async () => result.current.sharePdf());
  expect(result.current.error).toContain('The session is unchanged');
});
