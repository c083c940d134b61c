import { z } from 'zod';
import { calendarDateSchema, countSchema, recordIdSchema, shortTextSchema } from '../records/fields';
import { hoursSchema, partSchema, type Part } from '../records/part';
import { parsePlainNumber } from '../units/parse';
import { hasUsage } from './usage';

const MIN_LIFE_HOURS = 0.1;

/** Blank text is `null`. Text that is no number becomes `NaN`, which every number schema rejects. */
const typedNumberSchema = z.string().transform((text) => (text.trim() === '' ? null : (parsePlainNumber(text) ?? NaN)));
const typedAmountSchema = typedNumberSchema.transform((amount) => amount ?? 0);
const typedCountSchema = typedAmountSchema.pipe(countSchema);
const typedHoursSchema = typedAmountSchema.pipe(hoursSchema);
const typedCountLimitSchema = typedNumberSchema.pipe(countSchema.min(1).nullable());
const optionalDateSchema = z
  .string()
  .transform((date) => date || null)
  .pipe(calendarDateSchema.nullable());
/** The number of a day's sessions that precede a change. `null` selects the default. */
const priorCountSchema = countSchema.nullable();

export const partFormSchema = z.object({
  name: z.string().trim().pipe(partSchema.shape.name),
  category: partSchema.shape.category.unwrap().trim(),
  partNumber: partSchema.shape.partNumber.unwrap().trim(),
  vendorNote: partSchema.shape.vendorNote.unwrap(),
  isTireSet: z.boolean(),
  vehicleId: recordIdSchema.nullable(),
  installDate: optionalDateSchema,
  priorCount: priorCountSchema,
  usedLaps: typedCountSchema,
  usedHours: typedHoursSchema,
  usedRaceDays: typedCountSchema,
  usedHeatCycles: typedCountSchema,
  lifeLaps: typedCountLimitSchema,
  lifeHours: typedNumberSchema.pipe(hoursSchema.min(MIN_LIFE_HOURS).nullable()),
  lifeRaceDays: typedCountLimitSchema,
  lifeHeatCycles: typedCountLimitSchema,
  expiryDate: optionalDateSchema,
});
export type PartFormValues = z.input<typeof partFormSchema>;
export type PartFormOutput = z.output<typeof partFormSchema>;

export function convertPartToFormValues(part: Partial<Part>): PartFormValues {
  const formatAmount = (amount?: number | null) => (amount ? String(amount) : '');
  return {
    name: part.name ?? '',
    category: part.category ?? '',
    partNumber: part.partNumber ?? '',
    vendorNote: part.vendorNote ?? '',
    isTireSet: part.isTireSet ?? false,
    vehicleId: part.vehicleId ?? null,
    installDate: part.installDate ?? '',
    priorCount: null,
    usedLaps: formatAmount(part.usedLaps),
    usedHours: formatAmount(part.usedHours),
    usedRaceDays: formatAmount(part.usedRaceDays),
    usedHeatCycles: formatAmount(part.usedHeatCycles),
    lifeLaps: formatAmount(part.lifeLaps),
    lifeHours: formatAmount(part.lifeHours),
    lifeRaceDays: formatAmount(part.lifeRaceDays),
    lifeHeatCycles: formatAmount(part.lifeHeatCycles),
    expiryDate: part.expiryDate ?? '',
  };
}

export const partActionSchema = z.object({
  date: calendarDateSchema,
  /** The vehicle to install on. `null` for a removal or a rebuild. */
  vehicleId: recordIdSchema.nullable(),
  sourcePriorCount: priorCountSchema,
  targetPriorCount: priorCountSchema,
  note: shortTextSchema.trim(),
});
export type PartActionInput = z.infer<typeof partActionSchema>;

export function defineUsageFormSchema(noUsageMessage: string) {
  return z
    .object({
      laps: typedCountSchema,
      hours: typedHoursSchema,
      raceDays: typedCountSchema,
      heatCycles: typedCountSchema,
      note: shortTextSchema.trim(),
    })
    .refine(hasUsage, { path: ['laps'], error: noUsageMessage });
}
