import { EMPTY_EVIDENCE_DRAFT, parseEvidenceDraft } from './evidence';

test('an empty measurement has an error for its name, value and unit', () => {
  const { errors } = parseEvidenceDraft({ ...EMPTY_EVIDENCE_DRAFT, kind: 'measurement' });
  expect(errors).toEqual({
    name: 'Name what you measured.',
    valueText: 'Enter the value you measured.',
    unit: 'Pick a unit.',
  });
});

test('zero is a valid measurement', () => {
  const draft = { ...EMPTY_EVIDENCE_DRAFT, name: ' Coil  voltage', valueText: '0' };
  const { content } = parseEvidenceDraft({ ...draft, kind: 'measurement', unit: 'V' });
  expect(content).toMatchObject({ name: 'Coil voltage', value: 0, unit: 'V' });
});

test('an observation past the limit is rejected', () => {
  const { errors } = parseEvidenceDraft({ ...EMPTY_EVIDENCE_DRAFT, note: 'a'.repeat(2001) });
  expect(errors?.note).toContain('The limit is 2,000');
});
