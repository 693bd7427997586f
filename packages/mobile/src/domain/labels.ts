import type {
  AnswerLine,
  CheckResult,
  DriveType,
  EquipmentType,
  RequestKind,
  SessionStatus,
} from './session';
import { formatCount } from './text';

export const DISCLAIMER =
  'AI-generated and may be wrong. Verify against the equipment, the manufacturer’s documentation, safety requirements and your training. Hoistwise does not replace your judgment.';

export const REFUSAL_TITLE = 'We can’t help with defeating a safety device';
export const REFUSAL_REMINDER =
  'Follow your employer’s approved procedures and the manufacturer’s documentation.';

export const CONFLICT_COPY_LABEL = 'Copy from another phone';

export const EQUIPMENT_LABELS: Record<EquipmentType, string> = {
  elevator: 'Elevator',
  freight: 'Freight',
  escalator: 'Escalator',
  moving_walk: 'Moving walk',
  lula: 'LULA',
  dumbwaiter: 'Dumbwaiter',
};

export const KIND_LABELS: Record<RequestKind, string> = {
  diagnose: 'Diagnose',
  howto: 'How-to',
  calculate: 'Calculate',
};

export const STATUS_LABELS: Record<SessionStatus, string> = {
  open: 'Open',
  diagnosed: 'Diagnosed',
  resolved: 'Resolved',
};

export const DRIVE_LABELS: Record<DriveType, string> = {
  traction: 'Traction',
  hydraulic: 'Hydraulic',
  winding_drum: 'Winding drum',
};

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  normal: 'Normal',
  abnormal: 'Abnormal',
};

export const SECTION_HEADINGS = {
  safetyNote: 'Before you start',
  alternativeCauses: 'Other possible causes',
  followUps: 'Follow-up questions',
} as const;

interface KindText {
  fieldLabel: string;
  placeholder: string;
  submitLabel: string;
  progressLabel: string;
  /** The heading of `likelyCause`. */
  leadHeading: string;
  checksHeading: string;
}

export const KIND_TEXT: Record<RequestKind, KindText> = {
  diagnose: {
    fieldLabel: 'Describe the problem',
    placeholder: 'What is it doing? Add any fault codes and when it happens.',
    submitLabel: 'GET DIAGNOSIS',
    progressLabel: 'Diagnosing',
    leadHeading: 'Likely cause',
    checksHeading: 'Checks',
  },
  howto: {
    fieldLabel: 'Describe the task',
    placeholder: 'Which task do you need the steps for?',
    submitLabel: 'GET HOW-TO',
    progressLabel: 'Writing steps',
    leadHeading: 'Summary',
    checksHeading: 'Steps',
  },
  calculate: {
    fieldLabel: 'Describe the calculation',
    placeholder: 'What do you need worked out? Give each figure with its unit.',
    submitLabel: 'CALCULATE',
    progressLabel: 'Calculating',
    leadHeading: 'Result',
    checksHeading: 'Checks',
  },
};

export function getSectionHeading(section: AnswerLine['section'], kind: RequestKind): string {
  if (section === 'likelyCause') return KIND_TEXT[kind].leadHeading;
  return section === 'checks' ? KIND_TEXT[kind].checksHeading : SECTION_HEADINGS[section];
}

export function formatWithheldChecks(count: number): string {
  const verb = count === 1 ? 'was' : 'were';
  return `${formatCount(count, 'check')} ${verb} withheld for involving the defeat of a safety device.`;
}
