import { expect, test, type Page } from '@playwright/test';

import { renderSessionHtml } from '@/domain/export/sessionHtml';
import type { Session } from '@/domain/session';
import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

import { printPdfPages } from './support/pdf';

const MARKUP = '<img src=x><b>&amp;</b>';

function printSession(page: Page, session: Session) {
  return printPdfPages(page, renderSessionHtml(session), test.info().outputPath('report.pdf'));
}

function buildLongSession() {
  const turnNumbers = Array.from({ length: 20 }, (_item, index) => index + 1);
  return buildSession({
    turns: turnNumbers.map((number) =>
      buildTurn({
        question: `Question ${number}?`,
        likelyCause: `Cause ${number}. ${'The clutch clips the lock rollers in flight. '.repeat(number % 5)}`,
        checks: [...'abcd'].map((id) => ({ id, text: `Check ${number}${id}.`, done: id < 'c' })),
      }),
    ),
    evidence: turnNumbers.map((turnIndex) =>
      buildEvidence({ turnIndex, note: `Note ${turnIndex}.` }),
    ),
  });
}

test('markup in any field stays text', async ({ page }) => {
  const turn = buildTurn({
    question: MARKUP,
    likelyCause: MARKUP,
    safetyNote: MARKUP,
    checks: [{ id: '1', text: MARKUP, done: false }],
    followUps: [MARKUP],
    alternativeCauses: [{ cause: MARKUP, distinguishingSign: MARKUP }],
  });
  const fields = { title: MARKUP, siteName: MARKUP, findings: MARKUP, resolution: MARKUP };
  const session = buildSession({
    ...fields,
    turns: [turn],
    evidence: [buildEvidence({ note: MARKUP })],
  });

  const text = (await printSession(page, session)).join('');

  await expect(page.locator('img')).toHaveCount(0);
  expect(text.split(MARKUP).length - 1).toBe(12);
});

test('symbols, accents and line breaks survive', async ({ page }) => {
  const [text] = await printSession(
    page,
    buildSession({ findings: 'Coil 40 Ω at 20 °C\nCâble usé' }),
  );
  expect(text?.normalize('NFC')).toMatch(/Coil 40 Ω at 20 °C\n\s*Câble usé/);
});

test('the unit and the check results are printed', async ({ page }) => {
  const checks = [{ id: '1', text: 'Read the log.', done: true, result: 'abnormal' as const }];
  const unit = {
    siteName: 'Harbor Tower',
    equipmentLabel: 'Car 2',
    controllerModel: 'Motion 2000',
  };
  const session = buildSession({ ...unit, driveType: 'hydraulic', turns: [buildTurn({ checks })] });

  const [text] = await printSession(page, session);

  expect(text).toMatch(/Harbor Tower.*Car 2.*Hydraulic.*Motion 2000.*Read the log\.\s+Abnormal/s);
});

test('a twenty-turn export has every check and evidence item', async ({ page }) => {
  const text = (await printSession(page, buildLongSession())).join('');
  expect(text.match(/Check \d+[a-d]\./g)).toHaveLength(80);
  expect(text.match(/Note \d+\./g)).toHaveLength(20);
});

test('no page break separates a question from its likely cause', async ({ page }) => {
  const pages = await printSession(page, buildLongSession());
  expect(pages.length).toBeGreaterThan(3);
  for (const text of pages) {
    expect(text.match(/(?<=Question )\d+/g)).toEqual(text.match(/(?<=Cause )\d+/g));
  }
});
