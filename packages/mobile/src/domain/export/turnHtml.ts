import {
  formatCalculationInput,
  formatCalculationResult,
  formatExpression,
  getVerificationNote,
} from '../calculation';
import { formatDateTime } from '../dates';
import {
  CHECK_RESULT_LABELS,
  formatWithheldChecks,
  KIND_TEXT,
  REFUSAL_REMINDER,
  REFUSAL_TITLE,
  SECTION_HEADINGS,
} from '../labels';
import type { Calculation, Check, RequestKind, Turn } from '../session';
import { html, type Markup } from './html';

function renderList(heading: string, items: Markup[]): Markup | null {
  if (items.length === 0) return null;
  return html`<div class="intact">
    <h4>${heading}</h4>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>
  </div>`;
}

function renderCheck({ text, done, result }: Check, index: number): Markup {
  const doneLabel = result ? CHECK_RESULT_LABELS[result] : 'Done';
  return html`<tr>
    <td class="number">${index + 1}</td>
    <td class="text">${text}</td>
    <td class="state ${done ? result : 'not-done'}">${done ? doneLabel : 'Not done'}</td>
  </tr>`;
}

function renderCalculation(calculation: Calculation): Markup {
  const inputs = calculation.inputs.map(
    (input) => html`<li>${input.symbol} = ${formatCalculationInput(input)} (${input.label})</li>`,
  );
  return html`<p class="lead">
      ${formatExpression(calculation.expression)} = ${formatCalculationResult(calculation)}
    </p>
    <ul>
      ${inputs}
    </ul>
    <p class="muted">${getVerificationNote(calculation)}</p>`;
}

/** The part of an answer that stays on the page with its question. */
function renderLead(turn: Turn, kind: RequestKind): Markup {
  if (turn.state === 'refused') {
    return html`<p class="notice"><b>Refused.</b> ${REFUSAL_TITLE}. ${REFUSAL_REMINDER}</p>`;
  }
  if (turn.state !== 'complete') {
    return html`<h4>Unfinished answer</h4>
      <p class="text muted">${turn.rawText || 'No text arrived.'}</p>`;
  }
  return html`<h4>${KIND_TEXT[kind].leadHeading}</h4>
    <p class="text lead">${turn.likelyCause}</p>
    ${turn.calculation && renderCalculation(turn.calculation)}`;
}

export function renderTurn(turn: Turn, title: string, kind: RequestKind): Markup {
  const { safetyNote, checks, withheldCheckCount, alternativeCauses, followUps } = turn;
  const alternatives = (alternativeCauses ?? []).map(
    ({ cause, distinguishingSign }) => html`<b>${cause}</b><br />${distinguishingSign}`,
  );
  return html`<section class="entry">
    <div class="intact">
      <p class="muted">AI answer ${turn.index + 1} · ${formatDateTime(turn.createdAt)}</p>
      <h3 class="text">${title}</h3>
      ${renderLead(turn, kind)}
    </div>
    ${safetyNote && html`<p class="notice"><b>${SECTION_HEADINGS.safetyNote}:</b> ${safetyNote}</p>`}
    ${
      checks.length > 0 &&
      html`<h4>${KIND_TEXT[kind].checksHeading}</h4>
        <table>
          ${checks.map(renderCheck)}
        </table>`
    }
    ${withheldCheckCount ? html`<p class="muted">${formatWithheldChecks(withheldCheckCount)}</p>` : null}
    ${renderList(SECTION_HEADINGS.alternativeCauses, alternatives)}
    ${renderList(
      SECTION_HEADINGS.followUps,
      followUps.map((question) => html`${question}`),
    )}
  </section>`;
}
