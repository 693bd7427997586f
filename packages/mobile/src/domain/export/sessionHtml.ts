import { formatDateTime } from '../dates';
import { formatEvidenceValue, getEvidenceTitle } from '../evidence';
import { DISCLAIMER, DRIVE_LABELS, EQUIPMENT_LABELS, STATUS_LABELS } from '../labels';
import { getDisplayTitle, type Evidence, type Session } from '../session';
import { joinLabels } from '../text';
import { createTimeline } from '../timeline';
import { html, type Markup } from './html';
import { PRINT_STYLES } from './styles';
import { renderTurn } from './turnHtml';

function renderFacts(session: Session): Markup {
  const facts = {
    Equipment: EQUIPMENT_LABELS[session.equipmentType],
    Site: session.siteName,
    Unit: session.equipmentLabel,
    Drive: session.driveType && DRIVE_LABELS[session.driveType],
    Controller: session.controllerModel,
    Status: STATUS_LABELS[session.status],
    Opened: formatDateTime(session.createdAt),
    'Last updated': formatDateTime(session.updatedAt),
  };
  const items = Object.entries(facts)
    .filter(([, value]) => value?.trim())
    .map(
      ([name, value]) =>
        html`<div>
          <dt>${name}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${items}</dl>`;
}

function renderNotes(heading: string, notes: string): Markup {
  const text = notes.trim();
  return html`<h2>${heading}</h2>
    <p class="${text ? 'text' : 'muted'}">${text || 'None recorded.'}</p>`;
}

function renderEvidence(item: Evidence): Markup {
  const caption = joinLabels('Evidence', item.createdAt && formatDateTime(item.createdAt));
  return html`<section class="entry evidence intact">
    <p class="muted">${caption}</p>
    <h3>${getEvidenceTitle(item)}</h3>
    <p class="text">${formatEvidenceValue(item)}</p>
  </section>`;
}

/** The printable record of a session. The outcome comes first, for a reader who wants only that. */
export function renderSessionHtml(session: Session): string {
  const title = getDisplayTitle(session);
  const entries = createTimeline(session).map((entry) =>
    entry.type === 'turn'
      ? renderTurn(entry.turn, entry.title, session.kind)
      : renderEvidence(entry.evidence),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${PRINT_STYLES}
        </style>
      </head>
      <body>
        <header>
          <p>Hoistwise service report</p>
          <h1>${title}</h1>
        </header>
        ${renderFacts(session)} ${renderNotes('Findings', session.findings)}
        ${renderNotes('Resolution', session.resolution)}
        ${
          entries.length > 0 &&
          html`<h2>Troubleshooting record</h2>
            ${entries}`
        }
        <footer>
          The assistant’s answers: ${DISCLAIMER} This report is not the maintenance record that the
          safety code requires.
        </footer>
      </body>
    </html>`.source;
}
