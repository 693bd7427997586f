import { act, renderRouter, screen } from 'expo-router/testing-library';

import { WorkingScreen } from '@/components/working/WorkingScreen';
import type { AnswerLine } from '@/domain/session';
import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';
import { buildSession, buildTurn } from '@/testing/sessions';

import { selectDrawing } from './selectDrawing';

// EquipmentAnimation calls selectDrawing once per render.
jest.mock('./selectDrawing', () => ({
  selectDrawing: jest.fn(jest.requireActual('./selectDrawing').selectDrawing),
}));

it('does not re-render the animation for streamed lines', async () => {
  const device = await loadTestDevice();
  const session = buildSession({ turns: [buildTurn({ state: 'streaming' })] });
  renderRouter(
    { index: () => <WorkingScreen session={session} /> },
    { wrapper: createWrapper(device) },
  );
  expect(selectDrawing).toHaveBeenCalled();
  jest.mocked(selectDrawing).mockClear();

  for (const text of ['Read the fault log.', 'Check the pickup rollers.']) {
    const line: AnswerLine = { type: 'line', section: 'checks', text };
    act(() => device.stores.turn.setState(({ lines }) => ({ lines: [...lines, line] })));
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  expect(selectDrawing).not.toHaveBeenCalled();
});
