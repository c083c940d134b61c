import { IMPERIAL, parseValues } from '../../test/support/sheetValues';
import { getTemplate } from '../templates/templates';
import { buildSheetDocument, type SheetDocument } from './sheetDocument';

function buildDocument(overrides: Partial<SheetDocument>): string {
  const labels = { legacyFields: 'Legacy fields', notes: 'Notes', handwritten: [] };
  return buildSheetDocument({
    template: getTemplate('sprint_car'),
    values: {},
    preferences: IMPERIAL,
    title: 'Slick',
    subtitle: 'Blue 360',
    note: '',
    labels,
    ...overrides,
  });
}

test('prints calculated numbers', () => {
  const values = parseValues('sprint_car', { tire_circumference_lr: 91.5, tire_circumference_rr: 105 });
  expect(buildDocument({ values })).toContain('<b>13 ½</b>');
});

test('prints legacy fields', () => {
  expect(buildDocument({ values: { aileron_trim: 7 } })).toMatch(/Legacy fields.*Aileron trim.*<b>7<\/b>/s);
});

test('escapes every text that a user controls', () => {
  const text = '</title><img src=x>';
  const document = buildDocument({
    title: text,
    subtitle: text,
    note: text,
    values: { chassis_name: text, [text]: 1 },
  });
  expect(document).not.toContain('<img');
  expect(document.match(/&lt;img src=x&gt;/g)).toHaveLength(6);
});
