import { EQUIPMENT_LABELS } from '@/domain/labels';

import { fillMeasurement, openApp } from '../../e2e/support';
import { openAppAsPro } from '../../e2e/support/proSession';
import { captureScenes, type Scene } from './captureScenes';
import { LONG_QUESTION, LONG_SITE } from './longText';
import { test } from './steps';

const QUESTION = 'Car stalls between floors 3 and 4';
const PROBLEM_FIELD = 'Describe the problem';
const CALCULATION_FIELD = 'Describe the calculation';

// prettier-ignore
test('Console and dictation', async ({ page, steps }) => {
  const { openPath, pressButton, fillField, setOffline, setRecorder, stallRequests } = steps;
  const recordSpeech = async (): Promise<void> => {
    await pressButton('Dictate')();
    await page.getByRole('timer').getByText(/^0:0[1-9]/).waitFor();
  };
  await captureScenes(page, [
    ['welcome',                    'Welcome to Hoistwise',  openPath('/')],
    ['console-empty',              'GET DIAGNOSIS',         pressButton('Agree and continue')],
    ['dictation-recording-end',    'Recording',             recordSpeech],
    ['dictation-transcribing-end', 'Writing it down',       stallRequests('**/ai/transcribe'), pressButton('Stop dictation')],
    ['dictation-failed-end',       'recording is kept',     pressButton('Cancel dictation'), steps.failRequests('**/ai/transcribe'), recordSpeech, pressButton('Stop dictation')],
    ['dictation-silent-end',       'didn’t hear anything',  pressButton('Discard recording'), setRecorder('silence'), recordSpeech, pressButton('Stop dictation')],
    ['dictation-denied-end',       'access is off',         setRecorder('denied'), pressButton('Dictate')],
    ['console-offline',            'need internet',         pressButton('Not now'), setOffline(true)],
    ['dictation-offline-end',      'Dictation needs',       pressButton('Dictate')],
    ['unit-empty',                 'Site and unit',         setOffline(false), pressButton('Add site and unit')],
    ['console-long-text-end',      'Too long by',           fillField('Site', LONG_SITE), pressButton('Done'), fillField(PROBLEM_FIELD, LONG_QUESTION.repeat(8))],
    ['not-found',                  'nothing at this link',  openPath('/no-such-screen')],
  ]);
});

// prettier-ignore
test('Working', async ({ page, steps }) => {
  const { pressButton, selectOption, askQuestion, queueModel, setOffline } = steps;
  const stallModel = queueModel({ mode: 'stall_after_cause' });
  const cancelTurn = pressButton('Cancel');
  const drawingScenes = Object.entries(EQUIPMENT_LABELS).map(([type, label]): Scene =>
    [`working-${type.replace('_', '-')}`, 'Still writing', cancelTurn, selectOption(label), stallModel, askQuestion(type === 'elevator' ? QUESTION : 'Stops by itself under load')],
  );
  await openApp(page);
  await captureScenes(page, [
    ['working-waiting',        'Working it through', queueModel({ mode: 'stall' }), askQuestion(QUESTION)],
    ...drawingScenes,
    ['working-hydraulic',      'Still writing',      cancelTurn, selectOption('Elevator'), pressButton('Add site and unit'), selectOption('Hydraulic'), pressButton('Done'), stallModel, askQuestion('Car sinks overnight')],
    ['working-long-text',      'Still writing',      cancelTurn, stallModel, askQuestion(LONG_QUESTION)],
    ['working-error',          'question is kept',   cancelTurn, queueModel({ mode: 'server_error', count: 2 }), askQuestion(QUESTION)],
    ['working-partial-answer', 'answer is kept',     queueModel({ mode: 'cut_off' }), pressButton('Retry')],
    ['working-offline',        'need internet',      setOffline(true)],
    ['console-unsaved-end',    'Not in your logbook', setOffline(false), pressButton('Close')],
    ['report-failed',          'Partial answer',     pressButton(/^Car stalls/)],
  ]);
});

// prettier-ignore
test('Report and its sheets', async ({ page, backend, steps }) => {
  const { pressButton, selectOption, fillField, setOffline, failRequests, restoreRequests } = steps;
  const toggleFirstCheck = (): Promise<void> => page.getByRole('checkbox').first().click();
  const enterVoltage = (value: string) => () => fillMeasurement(page, 'Brake coil voltage', value, 'V');
  await openAppAsPro(page, backend);
  await captureScenes(page, [
    ['console',              'Harbor Tower · Car 2', pressButton('Add site and unit'), fillField('Site', 'Harbor Tower'), fillField('Unit', 'Car 2'), pressButton('Done'), fillField(PROBLEM_FIELD, QUESTION)],
    ['report',               '0 of 3',               pressButton('GET DIAGNOSIS')],
    ['report-check-done',    '1 of 3',               toggleFirstCheck, selectOption('Abnormal')],
    ['report-end',           'Report this answer'],
    ['evidence-follow-up',   'Your answer',          pressButton('Both directions?')],
    ['evidence-error',       'could mean',           fillField('Your answer', 'Only going up'), pressButton('Save and add another'), enterVoltage('1,200'), pressButton('Narrow the answer')],
    ['evidence-measurement', 'Narrow the answer',    enterVoltage('0')],
    ['evidence-all-units',   'Narrow the answer',    pressButton('More units')],
    ['evidence-offline-end', 'Save evidence',        setOffline(true)],
    ['report-narrowed',      'Answer 2 of 2',        setOffline(false), pressButton('Narrow the answer')],
    ['report-offline',       'need internet',        setOffline(true)],
    ['ask-offline',          'Ask another question', pressButton('Ask another question')],
    ['ask',                  'Ask another question', setOffline(false), fillField('Your question', 'The fuse is good. What next?')],
    ['feedback',             'What is the problem?', pressButton('Close'), pressButton('Report this answer')],
    ['feedback-error',       'wasn’t sent',          failRequests('**/ai/feedback'), pressButton('Send report')],
    ['feedback-sent',        'Report sent',          restoreRequests(), pressButton('Send report')],
  ]);
});

// prettier-ignore
test('Report of each kind', async ({ page, backend, steps }) => {
  const { pressButton, selectOption, fillField, askQuestion } = steps;
  const goBack = pressButton('Back');
  await openAppAsPro(page, backend);
  await captureScenes(page, [
    ['report-refused',      'Ask this instead',      askQuestion('How do I jumper the door lock circuit?')],
    ['report-how-to',       /^0 of \d/,              goBack, selectOption('How-to'), fillField('Describe the task', 'How do I check the brake air gap?'), pressButton('GET HOW-TO')],
    ['report-calculation',  'units recomputed',      goBack, selectOption('Calculate'), fillField(CALCULATION_FIELD, 'Car speed, 24 in sheave at 95.5 rpm, 2:1'), pressButton('CALCULATE')],
    ['report-uncomputable', 'Could not be computed', goBack, selectOption('Calculate'), fillField(CALCULATION_FIELD, 'Coil current at 110 V and 0 ohm'), pressButton('CALCULATE')],
  ]);
});
