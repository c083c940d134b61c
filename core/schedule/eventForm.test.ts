import { buildNewEventValues, defineEventFormSchema } from './eventForm';

const schema = defineEventFormSchema({ repeatTooShort: 'too short', repeatTooLong: 'too long' });

describe('defineEventFormSchema', () => {
  it.each([
    ['', 'too short'],
    ['2026-06-01', 'too short'],
    ['2026-06-12', 'too short'],
    ['2026-06-13', undefined],
    ['2027-06-06', undefined],
    ['2027-06-12', 'too long'],
  ])('reports a weekly repeat from 2026-06-06 until %j as %s', (repeatUntil, expectedMessage) => {
    const values = { ...buildNewEventValues('2026-06-06'), title: 'Points race', isWeekly: true, repeatUntil };
    expect(schema.safeParse(values).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
