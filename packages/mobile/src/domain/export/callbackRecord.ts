import { formatDateTime } from '../dates';
import { getSymptom } from '../equipmentHistory';
import { EQUIPMENT_LABELS } from '../labels';
import { getDisplayTitle, type Session } from '../session';
import { joinLabels } from '../text';
import { formatUnitName } from '../equipmentUnits';

/** A short plain-text record for a ticket system. It holds only what the mechanic wrote. */
export function formatCallbackRecord(session: Session): string {
  const fields = {
    Unit: joinLabels(formatUnitName(session), EQUIPMENT_LABELS[session.equipmentType]),
    'Date and time': formatDateTime(session.createdAt),
    'Reported trouble': getSymptom(session) || getDisplayTitle(session),
    Findings: session.findings,
    'Corrective action': session.resolution,
  };
  return Object.entries(fields)
    .map(([name, value]) => `${name}: ${value.trim() || 'None recorded'}`)
    .join('\n');
}
