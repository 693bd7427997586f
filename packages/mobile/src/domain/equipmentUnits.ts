import { DRIVE_LABELS, EQUIPMENT_LABELS, KIND_LABELS } from './labels';
import { compareByNewest, type Session, type UnitDetails } from './session';
import { foldText, joinLabels } from './text';

const MAX_SUGGESTION_COUNT = 3;

export const EMPTY_UNIT_FIELDS: Omit<UnitDetails, 'equipmentType'> = {
  siteName: null,
  equipmentLabel: null,
  driveType: null,
  controllerModel: null,
};

// History lookups compare the key of every session, and sessions are immutable.
const unitKeyCache = new WeakMap<UnitDetails, string | undefined>();

function normalizeName(name: string | null | undefined): string {
  return foldText(name ?? '').replace(/\s+/g, '');
}

/**
 * Identifies a unit regardless of case, accents and spacing. Without a site there is no key,
 * because "Car 2" alone could be in any building.
 */
export function getUnitKey(unit: UnitDetails): string | undefined {
  if (!unitKeyCache.has(unit)) {
    const site = normalizeName(unit.siteName);
    const key = [site, normalizeName(unit.equipmentLabel), unit.equipmentType].join('\n');
    unitKeyCache.set(unit, site === '' ? undefined : key);
  }
  return unitKeyCache.get(unit);
}

/** "Harbor Tower · Car 2", or an empty string. */
export function formatUnitName(unit: UnitDetails): string {
  return joinLabels(unit.siteName, unit.equipmentLabel);
}

/** The drive type and the controller, or an empty string. */
export function formatUnitEquipment({ driveType, controllerModel }: UnitDetails): string {
  return joinLabels(driveType && DRIVE_LABELS[driveType], controllerModel);
}

/** "Elevator · Harbor Tower · Car 2", with the kind when it is not a diagnosis. */
export function formatSessionSubtitle(session: Session): string {
  const kindLabel = session.kind === 'diagnose' ? null : KIND_LABELS[session.kind];
  return joinLabels(EQUIPMENT_LABELS[session.equipmentType], kindLabel, formatUnitName(session));
}

function getUnitDetails(unit: UnitDetails): UnitDetails {
  const { equipmentType, siteName, equipmentLabel, driveType, controllerModel } = unit;
  return { equipmentType, siteName, equipmentLabel, driveType, controllerModel };
}

/** Escalators and moving walks have none of the drive types. */
export function hasDriveType({ equipmentType }: UnitDetails): boolean {
  return equipmentType !== 'escalator' && equipmentType !== 'moving_walk';
}

/** Applies `changes` and drops a drive type that the equipment type cannot have. */
export function changeUnit<Unit extends UnitDetails>(
  unit: Unit,
  changes: Partial<UnitDetails>,
): Unit {
  const changed = { ...unit, ...changes };
  return hasDriveType(changed) ? changed : { ...changed, driveType: null };
}

/** Each unit in `sessions` once, most recently visited first, with the latest known details. */
export function listKnownUnits(sessions: Session[]): UnitDetails[] {
  const unitsByKey = new Map<string, UnitDetails>();
  for (const session of [...sessions].sort(compareByNewest)) {
    const key = getUnitKey(session);
    if (key === undefined) continue;
    const unit = unitsByKey.get(key) ?? getUnitDetails(session);
    unitsByKey.set(key, {
      ...unit,
      driveType: unit.driveType ?? session.driveType,
      controllerModel: unit.controllerModel || session.controllerModel,
    });
  }
  return [...unitsByKey.values()];
}

function matchesKnownUnit(typedUnit: UnitDetails, knownUnit: UnitDetails): boolean {
  return (
    getUnitKey(typedUnit) === getUnitKey(knownUnit) &&
    formatUnitEquipment(typedUnit) === formatUnitEquipment(knownUnit)
  );
}

/** The known units whose names contain what is typed. None once the form holds one in full. */
export function suggestUnits(knownUnits: UnitDetails[], typedUnit: UnitDetails): UnitDetails[] {
  const site = normalizeName(typedUnit.siteName);
  const label = normalizeName(typedUnit.equipmentLabel);
  const matches = knownUnits.filter(
    (unit) =>
      normalizeName(unit.siteName).includes(site) &&
      normalizeName(unit.equipmentLabel).includes(label),
  );
  return matches.some((unit) => matchesKnownUnit(typedUnit, unit))
    ? []
    : matches.slice(0, MAX_SUGGESTION_COUNT);
}
