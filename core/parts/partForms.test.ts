import { convertPartToFormValues, defineUsageFormSchema, partFormSchema } from './partForms';

const VALID_VALUES = convertPartToFormValues({ name: 'Engine' });

describe('partFormSchema', () => {
  it('reads blank fields as no usage and no limit', () => {
    expect(partFormSchema.parse(VALID_VALUES)).toMatchObject({ usedLaps: 0, lifeLaps: null, expiryDate: null });
  });

  it('reads a thousands separator and a decimal comma', () => {
    const values = { ...VALID_VALUES, lifeLaps: '1,500', usedHours: '2,5' };
    expect(partFormSchema.parse(values)).toMatchObject({ lifeLaps: 1_500, usedHours: 2.5 });
  });

  it.each([
    ['name', '  '],
    ['lifeLaps', '0'],
    ['lifeLaps', '12.5'],
    ['usedLaps', '-3'],
    ['usedHours', 'many'],
    ['expiryDate', '2026-02-30'],
  ])('rejects %s %j', (fieldName, text) => {
    const { error } = partFormSchema.safeParse({ ...VALID_VALUES, [fieldName]: text });
    expect(error?.issues[0]?.path).toEqual([fieldName]);
  });
});

describe('defineUsageFormSchema', () => {
  it('rejects an entry without an amount', () => {
    const values = { laps: '', hours: '0', raceDays: '', heatCycles: '', note: 'Dyno' };
    expect(defineUsageFormSchema('No usage').safeParse(values).error?.issues).toMatchObject([{ message: 'No usage' }]);
  });
});
