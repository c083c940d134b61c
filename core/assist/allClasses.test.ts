import fc from 'fast-check';
import { askEngine, listMoves } from '../../test/support/assist';
import { assistRequestSchema } from '../records/assistRequest';
import { CORNER_PHASES } from '../records/feedback';
import type { SetupValues } from '../records/fields';
import { calculateValue } from '../setups/calculated';
import { findField, listFields } from '../templates/fields';
import { listTemplates } from '../templates/templates';
import type { ClassTemplate } from '../templates/types';
import { compareValues, listAlternatives } from './reasoning/edits';
import { createSheet } from './reasoning/sheet';
import { SYMPTOM_KINDS } from './symptoms';
import { listGuideTopics } from './tuningGuide';

const SEED = 6;
const adviceSchema = assistRequestSchema.pick({ suggestions: true, followUp: true });

function createBlankSheet(templateId: string) {
  return createSheet(templateId, {}, { units: 'metric', pressureUnit: null });
}

function listComplaintChips({ handlingChips }: ClassTemplate) {
  return CORNER_PHASES.flatMap((phase) =>
    handlingChips[phase].filter(({ id }) => id !== 'good').map(({ id }) => ({ [phase]: [id] })),
  );
}

/** Each field is blank, at a limit, or between its limits. */
function buildValuesArbitrary(template: ClassTemplate) {
  const entries = listFields(template).flatMap((field) => {
    if (field.type === 'text') return [];
    const options =
      field.type === 'choice' ? field.choices : [field.min, field.max, (field.min + field.max) / 2, field.max - 1e-3];
    return [[field.key, fc.constantFrom<string | number>(...options)]];
  });
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] }) as fc.Arbitrary<SetupValues>;
}

describe.each(listTemplates().map((template) => [template.id, template] as const))('%s', (templateId, template) => {
  const listBalanceMoves = (chipId: string) =>
    CORNER_PHASES.flatMap((phase) => listMoves(askEngine(templateId, { feedback: { [phase]: [chipId] } }).suggestions));
  const contexts = fc.sample(
    fc.record({
      values: buildValuesArbitrary(template),
      units: fc.constantFrom('imperial' as const, 'metric' as const),
      feedback: fc.constantFrom(...listComplaintChips(template)),
      trackState: fc.constantFrom(...template.trackStates.map(({ id }) => id)),
    }),
    { seed: SEED, numRuns: 20 },
  );

  test('loose and tight give at least two suggestions in each phase', () => {
    const feedbacks = CORNER_PHASES.flatMap((phase) => [{ [phase]: ['loose'] }, { [phase]: ['tight'] }]);
    expect(feedbacks.filter((feedback) => askEngine(templateId, { feedback }).suggestions.length < 2)).toEqual([]);
  });

  test('every complaint chip gives a suggestion', () => {
    const unanswered = listComplaintChips(template).filter(
      (feedback) => askEngine(templateId, { feedback }).suggestions.length === 0,
    );
    expect(unanswered).toEqual([]);
  });

  test('loose and tight never get the same change in the same direction', () => {
    const tightMoves = listBalanceMoves('tight');
    expect(listBalanceMoves('loose').filter((move) => tightMoves.includes(move))).toEqual([]);
  });

  test('no move claims to cure both loose and tight', () => {
    const moves = createBlankSheet(templateId).family.levers.flatMap(({ more, less }) => [more, less]);
    expect(moves.filter(({ helps }) => helps.loose && helps.tight)).toEqual([]);
  });

  test('tight in one phase with loose in another still gives a suggestion', () => {
    const feedbacks = CORNER_PHASES.flatMap((tightPhase) =>
      CORNER_PHASES.filter((phase) => phase !== tightPhase).map((phase) => ({
        [tightPhase]: ['tight'],
        [phase]: ['loose'],
      })),
    );
    expect(feedbacks.filter((feedback) => askEngine(templateId, { feedback }).suggestions.length === 0)).toEqual([]);
  });

  test('every follow-up chip leads to a suggestion', () => {
    const chips = CORNER_PHASES.flatMap(
      (phase) => askEngine(templateId, { feedback: { [`${phase}Rating`]: 1 } }).followUp!.chips,
    );
    expect(chips.filter(({ text }) => askEngine(templateId, { question: text }).suggestions.length === 0)).toEqual([]);
  });

  test('every edit moves an editable field in its stated direction and stays in range', () => {
    const invalidEdits = contexts.flatMap((context) =>
      askEngine(templateId, context)
        .suggestions.flatMap(({ edits }) => edits)
        .filter(({ fieldKey, direction, to }) => {
          const field = findField(template, fieldKey);
          const from = context.values[fieldKey];
          if (!field || calculateValue(template, field, context.values) !== undefined) return true;
          if (from === undefined) return to !== undefined;
          const isOutOfRange = field.type === 'number' && (Number(to) < field.min || Number(to) > field.max);
          return isOutOfRange || compareValues(field, from, to) !== (direction === 'increase' ? 1 : -1);
        }),
    );
    expect(invalidEdits).toEqual([]);
  });

  test('the same context gives the same answer, and the record stores all of it', () => {
    for (const context of contexts.slice(0, 5)) {
      expect(adviceSchema.parse(askEngine(templateId, context)).suggestions).toEqual(
        askEngine(templateId, context).suggestions,
      );
    }
  });

  test('the tuning guide has topics of every kind', () => {
    const kinds = listGuideTopics(createBlankSheet(templateId)).map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(SYMPTOM_KINDS));
  });
});

test('every way of moving a lever names a field of a class that uses the lever', () => {
  const resolvedByDescription = new Map<string, boolean>();
  for (const sheet of listTemplates().map(({ id }) => createBlankSheet(id))) {
    for (const lever of sheet.family.levers) {
      for (const steps of lever.steps) {
        const description = `${lever.more.change}: ${Object.keys(steps).join()}`;
        const isResolved = listAlternatives(sheet, { ...lever, steps: [steps] }, 'more').length > 0;
        resolvedByDescription.set(description, isResolved || resolvedByDescription.get(description) === true);
      }
    }
  }
  expect([...resolvedByDescription].filter(([, isResolved]) => !isResolved)).toEqual([]);
});
