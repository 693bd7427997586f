import { z } from 'zod';

/** The format of stored entries. Raising it needs a migration of older entries in `parseEntry`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeEntry(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws when `text` is not an entry of this format that matches `schema`. */
export function parseEntry<Data>(text: string, schema: z.ZodType<Data>): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
