import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  defineOptional,
  defineRequiredText,
  noteSchema,
  recordIdSchema,
  shortTextSchema,
} from './fields';

export const partSchema = z.object({
  /** A reference that may dangle. `null` is a spare. */
  vehicleId: defineOptional(recordIdSchema),
  name: defineRequiredText(),
  category: shortTextSchema.default(''),
  partNumber: shortTextSchema.default(''),
  vendorNote: noteSchema,
  installDate: defineOptional(calendarDateSchema),
  /** The typed starting figure. Usage from sessions is derived on reading. */
  usedLaps: countSchema.default(0),
  lifeLaps: defineOptional(countSchema),
});
export type Part = z.infer<typeof partSchema> & { id: string };
