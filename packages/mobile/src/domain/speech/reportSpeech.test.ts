import { buildTurn } from '@/testing/sessions';

import { DISCLAIMER, REFUSAL_REMINDER, REFUSAL_TITLE } from '../labels';
import { createReportSpeech } from './reportSpeech';

const CALCULATION = {
  expression: 'pi*D*n/roping',
  inputs: [
    { symbol: 'D', label: 'Sheave diameter', value: 24, unit: 'in' },
    { symbol: 'roping', label: 'Roping ratio', value: 2, unit: '' },
  ],
  resultUnit: 'ft/min',
  value: 300.02,
};

describe('createReportSpeech', () => {
  it('speaks the likely cause first, the safety note before the checks, and the disclaimer last', () => {
    const turn = buildTurn({
      likelyCause: 'The brake coil reads 0 V',
      safetyNote: 'Lock out first.',
      alternativeCauses: [{ cause: 'Blown fuse', distinguishingSign: 'No supply voltage' }],
    });
    expect(createReportSpeech(turn, 'diagnose').split('\n')).toEqual([
      'Likely cause.',
      'The brake coil reads 0 volts.',
      'Before you start.',
      'Lock out first.',
      'Checks.',
      'Check 1: Read the fault log.',
      'Other possible causes.',
      'Blown fuse.',
      'No supply voltage.',
      'Follow-up questions.',
      'Both directions?',
      DISCLAIMER,
    ]);
  });

  it('uses the headings of a how-to', () => {
    expect(createReportSpeech(buildTurn(), 'howto')).toMatch(/^Summary\.\n.*\nSteps\.\nStep 1: /);
  });

  it('says that a check was withheld', () => {
    expect(createReportSpeech(buildTurn({ withheldCheckCount: 1 }), 'diagnose')).toContain(
      '1 check withheld for safety.',
    );
  });

  it('speaks a calculation with its result, formula and inputs', () => {
    const lines = createReportSpeech(buildTurn({ calculation: CALCULATION }), 'calculate').split(
      '\n',
    );
    expect(lines.slice(0, 6)).toEqual([
      'Result.',
      expect.stringMatching(/^300(\.0)? feet per minute\.$/),
      'Formula: pi times D times n divided by roping.',
      'Sheave diameter, D: 24 inches.',
      'Roping ratio, roping: 2.',
      'Verify the formula and inputs.',
    ]);
  });

  it('speaks the grouping of a formula', () => {
    const turn = buildTurn({ calculation: { ...CALCULATION, expression: '(a-b)/c' } });
    expect(createReportSpeech(turn, 'calculate')).toContain(
      'open bracket, a minus b, close bracket divided by c.',
    );
  });

  it('says when a result could not be computed', () => {
    const turn = buildTurn({ calculation: { ...CALCULATION, value: null } });
    expect(createReportSpeech(turn, 'calculate')).toContain('The result could not be computed.');
  });

  it('speaks only the reminder for a refused turn', () => {
    expect(createReportSpeech(buildTurn({ state: 'refused' }), 'diagnose')).toBe(
      `${REFUSAL_TITLE}.\n${REFUSAL_REMINDER}`,
    );
  });
});
