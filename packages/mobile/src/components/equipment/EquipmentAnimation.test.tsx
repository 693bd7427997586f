import { render, screen } from '@testing-library/react-native';

import { ReduceMotionContext } from '@/hooks/useReduceMotion';

import { AnimatedLayers } from './AnimatedLayers';
import { EquipmentAnimation } from './EquipmentAnimation';

it.each([
  ['traction', /traction elevator/],
  ['hydraulic', /hydraulic elevator/],
] as const)('labels the drawing of a %s elevator', (driveType, expectedLabel) => {
  render(<EquipmentAnimation equipmentType="elevator" driveType={driveType} height={200} />);
  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

it('stops the animation when reduce motion is turned on', () => {
  const createElement = (shouldReduceMotion: boolean) => (
    <ReduceMotionContext value={shouldReduceMotion}>
      <EquipmentAnimation equipmentType="escalator" height={200} />
    </ReduceMotionContext>
  );
  render(createElement(false));
  expect(screen.UNSAFE_queryByType(AnimatedLayers)).not.toBeNull();
  screen.rerender(createElement(true));
  expect(screen.UNSAFE_queryByType(AnimatedLayers)).toBeNull();
});
