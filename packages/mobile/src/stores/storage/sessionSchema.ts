import { z } from 'zod';

import { MEASUREMENT_UNITS } from '@/domain/evidence';
import type { Session } from '@/domain/session';

export const requestKindSchema = z.enum(['diagnose', 'howto', 'calculate']);
export const evidenceKindSchema = z.enum(['observation', 'measurement']);

export const unitDetailsSchema = z.object({
  equipmentType: z.enum(['elevator', 'freight', 'escalator', 'moving_walk', 'lula', 'dumbwaiter']),
  siteName: z.string().nullish(),
  equipmentLabel: z.string().nullish(),
  driveType: z.enum(['traction', 'hydraulic', 'winding_drum']).nullish(),
  controllerModel: z.string().nullish(),
});

const checkSchema = z.object({
  id: z.string(),
  text: z.string(),
  done: z.boolean(),
  result: z.enum(['normal', 'abnormal']).nullish(),
});

const calculationSchema = z.object({
  expression: z.string(),
  inputs: z.array(
    z.object({ symbol: z.string(), label: z.string(), value: z.number(), unit: z.string() }),
  ),
  resultUnit: z.string(),
  value: z.number().nullable(),
});

const turnSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  index: z.number(),
  question: z.string(),
  likelyCause: z.string(),
  checks: z.array(checkSchema),
  followUps: z.array(z.string()),
  rawText: z.string(),
  state: z.enum(['streaming', 'complete', 'failed', 'refused']),
  createdAt: z.iso.datetime(),
  safetyNote: z.string().nullish(),
  alternativeCauses: z
    .array(z.object({ cause: z.string(), distinguishingSign: z.string() }))
    .nullish(),
  calculation: calculationSchema.nullish(),
  withheldCheckCount: z.number().nullish(),
  historyVisitCount: z.number().nullish(),
});

const evidenceSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  turnIndex: z.number(),
  kind: evidenceKindSchema,
  note: z.string().nullish(),
  name: z.string().nullish(),
  value: z.number().nullish(),
  unit: z.enum(MEASUREMENT_UNITS).nullish(),
  followUpQuestion: z.string().nullish(),
  createdAt: z.iso.datetime().nullish(),
});

export const sessionSchema: z.ZodType<Session> = unitDetailsSchema.extend({
  id: z.string(),
  kind: requestKindSchema,
  title: z.string(),
  status: z.enum(['open', 'diagnosed', 'resolved']),
  findings: z.string(),
  resolution: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  turns: z.array(turnSchema),
  evidence: z.array(evidenceSchema),
  revision: z.number().nullish(),
  conflictOfId: z.string().nullish(),
  syncState: z.enum(['local', 'synced', 'pending', 'deleted']),
  isInLogbook: z.boolean(),
});
