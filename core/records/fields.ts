import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 20_000;

/** Lower case only: devices compare ids as text, and PostgreSQL returns them in lower case. */
export const recordIdSchema = z.guid().lowercase();
/** A calendar date (`YYYY-MM-DD`). It never passes through a time zone. */
export const calendarDateSchema = z.iso.date().refine((date) => !date.startsWith('0000'), 'There is no year 0000');
export const instantSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().min(0).max(10_000_000);
export const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH).default('');

export function defineRequiredText(maxLength = MAX_NAME_LENGTH) {
  return z.string().min(1).max(maxLength).regex(/\S/);
}

/** An optional field may be omitted on input and is always `null`, never `undefined`, once stored. */
export function defineOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** Field key to stored value. Numbers are metric; a blank field has no key. */
export const setupValuesSchema = z.record(shortTextSchema, z.union([z.number(), z.string().max(1_000)]));
export type SetupValues = z.infer<typeof setupValuesSchema>;
export type SetupValue = SetupValues[string];
