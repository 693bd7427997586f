import type { DriveType, EquipmentType } from '@/domain/session';

import type { Drawing } from './drawing';
import { dumbwaiter } from './drawings/dumbwaiter';
import { escalator } from './drawings/escalator';
import { freightElevator } from './drawings/freightElevator';
import { hydraulicElevator } from './drawings/hydraulicElevator';
import { lulaElevator } from './drawings/lulaElevator';
import { movingWalk } from './drawings/movingWalk';
import { tractionElevator } from './drawings/tractionElevator';

const DRAWINGS: Record<EquipmentType, Drawing> = {
  elevator: tractionElevator,
  freight: freightElevator,
  escalator,
  moving_walk: movingWalk,
  lula: lulaElevator,
  dumbwaiter,
};

export function selectDrawing(equipmentType: EquipmentType, driveType?: DriveType | null): Drawing {
  if (equipmentType === 'elevator' && driveType === 'hydraulic') return hydraulicElevator;
  return DRAWINGS[equipmentType];
}
