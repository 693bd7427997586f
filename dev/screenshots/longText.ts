import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

export const LONG_EMAIL = 'night-shift.route-mechanic.north@vertical-transportation.example.com';
export const LONG_SITE = 'Saint Bartholomew Regional Medical Center, North Surgical Pavilion';
export const LONG_QUESTION =
  'Car stops with a jolt between 14 and 15 going up with a full load, mostly in the afternoon. ' +
  'The drive logs DC_BUS_OVERVOLTAGE_DURING_DECELERATION_0x0F27 and it relevels twice before the ' +
  'doors open. Last month we replaced the encoder, the braking resistor and both guide rollers.';

export const LONG_SESSION = buildSession({
  title: LONG_QUESTION.slice(0, 80),
  status: 'diagnosed',
  siteName: LONG_SITE,
  equipmentLabel: 'Service car 12 (loading dock to helipad)',
  driveType: 'traction',
  controllerModel: 'Microprocessor group controller with regenerative drive',
  findings: LONG_QUESTION,
  turns: [
    buildTurn({
      question: LONG_QUESTION,
      likelyCause:
        'The braking chopper is not switching the resistor in, so the bus voltage climbs whenever ' +
        'the motor is overhauled and the drive trips to protect its capacitors.',
      safetyNote:
        'The bus stays charged after the disconnect is opened. Wait the time on the drive’s label, ' +
        'then prove it dead with a meter.',
      checks: [{ id: 'check-1', text: LONG_QUESTION, done: true, result: 'abnormal' }],
      withheldCheckCount: 1,
      followUps: ['Does it also trip going down with an empty car, or only in the afternoon?'],
    }),
  ],
  evidence: [
    buildEvidence({ note: LONG_QUESTION }),
    buildEvidence({
      kind: 'measurement',
      note: undefined,
      name: 'Bus voltage at the chopper terminals while slowing down',
      value: 812.375,
      unit: 'V',
    }),
  ],
});
