import { z } from 'zod';
import { defineOptional, instantSchema, shortTextSchema } from './fields';

export const unitSystemSchema = z.enum(['imperial', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const pressureUnitSchema = z.enum(['psi', 'bar', 'kPa']);
export type PressureUnit = z.infer<typeof pressureUnitSchema>;

/** The record id is the account's user id. */
export const userSchema = z.object({
  email: z.string().max(254),
  displayName: shortTextSchema.default(''),
  units: unitSystemSchema,
  /** `null` follows `units`. */
  pressureUnit: defineOptional(pressureUnitSchema),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema> & { id: string };
