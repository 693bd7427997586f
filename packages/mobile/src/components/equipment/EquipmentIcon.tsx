import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { EquipmentType } from '@/domain/session';

import { drawCircle, drawRectangle } from './parts/shapes';

const ICON_PATHS: Record<EquipmentType, string> = {
  elevator: `${drawRectangle(6, 9, 20, 21, 1.5)}M16 9v21M9.5 5.5 12 2.5l2.5 3M17.5 2.5 20 5.5l2.5-3`,
  freight: `${drawRectangle(3, 5, 26, 23, 1.5)}M3 13h26M9.5 5v8M16 5v8M22.5 5v8M9 28v-8h8v8M17 23h6v5`,
  escalator: 'M4.5 28H9v-4h4v-4h4v-4h4v-4h6a3 3 0 0 0 0-6h-6.5L5 22h-.5a3 3 0 0 0 0 6z',
  moving_walk: `${drawRectangle(3, 9, 26, 10, 5)}M11 14h10m-3-2.5 3 2.5-3 2.5M2 24h28M7 24v4M13 24v4M19 24v4M25 24v4`,
  lula: `${drawRectangle(6, 3, 20, 26, 1.5)}${drawCircle(15, 8.5, 1.5)}M15 12v7h4.5l2 5M15 15h4M12.5 16.5a4.5 4.5 0 1 0 6 5.5`,
  dumbwaiter: `${drawRectangle(7, 11, 18, 18, 1.5)}${drawCircle(16, 4.5, 2.5)}M16 7v4M10.5 24h11M12 24a4 4.5 0 0 1 8 0M16 19.5V18`,
};

interface EquipmentIconProps {
  equipmentType: EquipmentType;
  size: number;
  color: string;
}

/** Decorative: the caller supplies the visible or accessible name. */
export function EquipmentIcon({ equipmentType, size, color }: EquipmentIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path
        d={ICON_PATHS[equipmentType]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
