import { CORNER_PHASES } from '../records/feedback';
import { convertFromStored, getUnit } from '../units/units';
import { CLASS_CATALOG } from './catalog';
import { findField, listFields, listReadingFields } from './fields';
import { listFormulaKeys } from './formulas';
import { findTemplate, getTemplate, listTemplates } from './templates';
import type { ClassTemplate, TemplateField } from './types';

const TEMPLATES = listTemplates();

function listAllFields(template: ClassTemplate): TemplateField[] {
  return [...listFields(template), ...listReadingFields(template)];
}

function listDuplicates(items: string[]): string[] {
  return items.filter((item, index) => items.indexOf(item) !== index);
}

function listClassIds(idPattern: RegExp): string[] {
  return CLASS_CATALOG.map((entry) => entry.id).filter((id) => idPattern.test(id));
}

describe.each(TEMPLATES)('template $id', (template) => {
  const fields = listAllFields(template);
  const numberFields = fields.filter((field) => field.type === 'number');

  test('has unique field keys', () => {
    expect(listDuplicates(fields.map((field) => field.key))).toEqual([]);
  });

  test('has unique field labels', () => {
    expect(listDuplicates(fields.map((field) => field.label))).toEqual([]);
  });

  test('has unique short labels within each section', () => {
    const sections = [...template.groups, ...template.readingGroups].flatMap((group) => group.sections);
    const duplicates = sections.flatMap(({ fieldKeys }) =>
      listDuplicates(fieldKeys.map((key) => findField(template, key)!.shortLabel)),
    );
    expect(duplicates).toEqual([]);
  });

  test('has ranges that hold at least two steps of every scale', () => {
    const invalidFields = numberFields.filter((field) =>
      Object.values({ ...field.scales, ...field.pressureScales }).some(({ unit, step }) => {
        const span = convertFromStored(field.max, unit) - convertFromStored(field.min, unit);
        return !(step > 0 && span >= 2 * step && getUnit(unit).quantity === field.quantity);
      }),
    );
    expect(invalidFields).toEqual([]);
  });

  test('has formulas that name only earlier number fields or plain inputs, which excludes cycles', () => {
    const invalidKeys = numberFields.flatMap((field) =>
      listFormulaKeys(field.formula ?? 0).filter((inputKey) => {
        const input = findField(template, inputKey);
        return (
          input?.type !== 'number' || (input.formula !== undefined && fields.indexOf(input) >= fields.indexOf(field))
        );
      }),
    );
    expect(invalidKeys).toEqual([]);
  });

  test('pins only its own setup fields', () => {
    const setupKeys = listFields(template).map((field) => field.key);
    expect(template.defaultPinnedFields.length).toBeGreaterThan(4);
    expect(template.defaultPinnedFields.filter((key) => !setupKeys.includes(key))).toEqual([]);
  });

  test('offers loose, tight and good in every phase', () => {
    for (const phase of CORNER_PHASES) {
      expect(template.handlingChips[phase].slice(0, 3).map((chip) => chip.id)).toEqual(['loose', 'tight', 'good']);
    }
  });

  test('has a session label for each of the five session types', () => {
    expect(new Set(template.sessionLabels.map((label) => label.type)).size).toBe(5);
  });

  test('is unchanged by JSON serialization', () => {
    expect(JSON.parse(JSON.stringify(template))).toStrictEqual(template);
  });
});

test('the catalog has 28 classes', () => {
  expect(new Set(TEMPLATES.map((template) => template.id)).size).toBe(28);
});

test('a key has the same type and stored unit in every class', () => {
  const signatures = new Set(
    TEMPLATES.flatMap(listAllFields).map(
      (field) => `${field.key} ${field.type === 'number' ? field.unit : field.type}`,
    ),
  );
  expect(listDuplicates([...signatures].map((signature) => signature.split(' ')[0]!))).toEqual([]);
});

test.each([
  [/^(torsion_|block_height|rear_locator)/, ['sprint_car', 'non_wing_sprint', 'midget', 'micro_sprint']],
  [/^(top_wing|nose_wing|wicker)/, ['sprint_car', 'micro_sprint']],
  [/^(upper_link|lower_link|fifth_coil)/, ['dirt_modified', 'dirt_late_model']],
  [/^(leaf_arch|shackle)/, ['dirt_stock_car', 'pavement_stock_car']],
  [/^(grille_tape|sway_bar_preload)/, ['pavement_stock_car', 'pavement_modified']],
  [/^hub_lock/, ['quarter_midget']],
  [/^(spindle_washers|inside_prep)/, ['kart_oval']],
  [/^seat_/, listClassIds(/^kart_/)],
  [/^(fork_|rider_)/, listClassIds(/_bike$/)],
  [/^(spur_|drag_brake|battery_)/, listClassIds(/^rc_/)],
])('fields matching %s exist only in their own classes', (keyPattern, expectedIds) => {
  const matchingTemplates = TEMPLATES.filter((template) =>
    listAllFields(template).some(({ key }) => keyPattern.test(key)),
  );
  expect(matchingTemplates.map((template) => template.id)).toEqual(expectedIds);
});

test.each([
  ['kart', /^(spring_|shock_|sway_bar|differential|panhard)/],
  ['motorcycle', /^(corner_weight|camber|toe_|sway_bar)|_(lf|rf|lr|rr)$/],
  ['rc', /pressure/],
  ['road_course', /^(stagger|bite|panhard)/],
])('%s classes have no field of another kind of vehicle', (discipline, keyPattern) => {
  const fields = TEMPLATES.filter((template) => template.discipline === discipline).flatMap(listAllFields);
  expect(fields.filter(({ key }) => keyPattern.test(key))).toEqual([]);
});

test('getTemplate returns a template without fields for an unknown class', () => {
  expect(getTemplate('hill_climb')).toMatchObject({ className: 'Hill climb', discipline: null, groups: [] });
});

test('findTemplate returns null for an unknown class', () => {
  expect(findTemplate('constructor')).toBeNull();
});
