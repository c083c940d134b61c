import type { SetupValues } from '@crossweight/core/records/fields';
import { diffSetups } from '@crossweight/core/setups/diff';
import { applyPatch } from '@crossweight/core/setups/patch';
import { listFields } from '@crossweight/core/templates/fields';
import { getTemplate, listTemplates } from '@crossweight/core/templates/templates';
import { formatInputText } from '@crossweight/core/units/format';
import fc from 'fast-check';
import { getField, getNumberField, IMPERIAL, METRIC, parseValues } from '../../../test/support/sheetValues';
import { selectVisibleKeys } from './sheetState';
import { createSheetStore } from './sheetStore';

const RR_PRESSURE = getNumberField('sprint_car', 'cold_pressure_rr');
const WING_ANGLE = getNumberField('sprint_car', 'top_wing_angle');

function buildSources(storedValues: SetupValues, preferences = IMPERIAL) {
  return { storedValues, preferences, pinnedKeys: [] };
}

function openSheet(storedValues: SetupValues, template = getTemplate('sprint_car')) {
  return createSheetStore(template, template.groups, buildSources(storedValues), 0);
}

const setupArbitrary = fc.constantFrom(...listTemplates()).chain((template) => {
  const numberFields = listFields(template).filter((field) => field.type === 'number');
  const values = fc.record(
    Object.fromEntries(numberFields.map(({ key, min, max }) => [key, fc.double({ min, max, noNaN: true })])),
  );
  return fc.record({ template: fc.constant(template), values });
});

test('opening a sheet, switching units and saving makes no adjustment', () => {
  fc.assert(
    fc.property(setupArbitrary, ({ template, values }) => {
      const sheet = openSheet(values, template);
      for (const field of listFields(template)) sheet.selectField(field);
      sheet.setSources(buildSources(values, METRIC));
      expect(diffSetups(template, values, applyPatch(values, sheet.validateDraft()!))).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('retyping every displayed number in either unit system touches no field', () => {
  fc.assert(
    fc.property(setupArbitrary, fc.constantFrom(IMPERIAL, METRIC), ({ template, values }, preferences) => {
      const sheet = openSheet(values, template);
      sheet.setSources(buildSources(values, preferences));
      for (const field of listFields(template))
        sheet.typeText(field, formatInputText(field, values[field.key], preferences));
      expect(sheet.validateDraft()).toEqual({});
    }),
    { seed: 8, numRuns: 100 },
  );
});

test('an arriving change keeps the draft and stays out of the patch', () => {
  const sheet = openSheet({ top_wing_angle: 24, nose_wing_angle: 15 });
  sheet.stepField(WING_ANGLE, 1);
  sheet.setSources(buildSources({ top_wing_angle: 24, nose_wing_angle: 18 }));
  expect(sheet.store.getState().values).toEqual({ top_wing_angle: 25, nose_wing_angle: 18 });
  expect(sheet.validateDraft()).toEqual({ top_wing_angle: 25 });
});

test('stepping back to the stored value empties the draft', () => {
  const sheet = openSheet({ cold_pressure_rr: 60.123 });
  sheet.stepField(RR_PRESSURE, 1);
  sheet.stepField(RR_PRESSURE, -1);
  expect(sheet.validateDraft()).toEqual({});
});

test('the first step on a blank corner copies the preceding corner', () => {
  const sheet = openSheet({ cold_pressure_lf: 70, cold_pressure_lr: 40 });
  sheet.stepField(RR_PRESSURE, 1);
  expect(sheet.validateDraft()).toEqual({ cold_pressure_rr: 40 });
});

test('validation selects the first invalid field and opens its group', () => {
  const sheet = openSheet({});
  sheet.typeText(WING_ANGLE, 'steep');
  sheet.typeText(RR_PRESSURE, '99');
  sheet.showView(3);
  expect(sheet.validateDraft()).toBeNull();
  expect(sheet.store.getState()).toMatchObject({ view: 0, selection: { field: RR_PRESSURE } });
});

test('an untouched value outside the present range does not block a save', () => {
  const sheet = openSheet({ cold_pressure_rr: 9999 });
  sheet.typeText(WING_ANGLE, '20');
  expect(sheet.validateDraft()).toEqual({ top_wing_angle: 20 });
});

test('the next field skips numbers that are already calculated', () => {
  const sheet = openSheet(parseValues('sprint_car', { tire_circumference_lf: 82, tire_circumference_rf: 85 }));
  sheet.selectField(getField('sprint_car', 'tire_circumference_rr'));
  sheet.advanceSelection();
  expect(sheet.store.getState().selection?.field.key).toBe('stagger_rear');
});

test('loading another setup clears the fields that it lacks, except legacy fields', () => {
  const sheet = openSheet({ top_wing_angle: 24, nose_wing_angle: 15, aileron_trim: 2 });
  sheet.loadValues({ top_wing_angle: 30 });
  expect(sheet.validateDraft()).toEqual({ top_wing_angle: 30, nose_wing_angle: null });
});

test('the search matches words in any order across groups', () => {
  const sheet = openSheet({});
  sheet.setSearchText('Pressures rr');
  expect(selectVisibleKeys(sheet.store.getState())).toEqual([
    'cold_pressure_rr',
    'bleeder_pressure_rr',
    'shock_gas_pressure_rr',
  ]);
});
