import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { CheckRow } from './CheckRow';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const CHECK = { id: '1', text: 'Read the fault log.', done: false };

test('ticking a check gives haptic feedback', () => {
  render(<CheckRow check={CHECK} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('checkbox'));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('unticking a check clears its result', () => {
  const onChange = jest.fn();
  render(<CheckRow check={{ ...CHECK, done: true, result: 'abnormal' }} onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox'));
  expect(onChange).toHaveBeenCalledWith({ ...CHECK, result: null });
});

test('an unticked check offers no result', () => {
  render(<CheckRow check={CHECK} onChange={jest.fn()} />);
  expect(screen.queryByRole('radio')).toBeNull();
});
