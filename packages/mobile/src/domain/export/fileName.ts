import { formatDateKey } from '../dates';
import { getDisplayTitle, type Session } from '../session';
import { truncateText } from '../text';
import { formatUnitName } from '../equipmentUnits';

/** At four UTF-8 bytes a character, the whole name stays under the 255-byte file name limit. */
const MAX_DESCRIPTION_LENGTH = 56;

/** "Hoistwise-2027-01-10-Harbor-Tower-Car-2-Car-stalls.pdf": only letters, digits and hyphens. */
export function createPdfFileName(session: Session): string {
  const words = `${formatUnitName(session)} ${getDisplayTitle(session)}`
    .normalize('NFC')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const description = truncateText(words?.join('-') ?? '', MAX_DESCRIPTION_LENGTH);
  const name = `Hoistwise-${formatDateKey(session.createdAt)}-${description}`;
  return `${name.replace(/-$/, '')}.pdf`;
}
