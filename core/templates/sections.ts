import type { FieldGroup, FieldSpec, SectionLayout, TemplateField } from './types';

export const POSITION_LABELS = {
  lf: 'LF',
  rf: 'RF',
  lr: 'LR',
  rr: 'RR',
  front: 'Front',
  center: 'Center',
  rear: 'Rear',
  left: 'Left',
  right: 'Right',
};

export type Position = keyof typeof POSITION_LABELS;

export const CORNERS: Position[] = ['lf', 'rf', 'lr', 'rr'];
export const FRONT_CORNERS: Position[] = ['lf', 'rf'];
export const REAR_CORNERS: Position[] = ['lr', 'rr'];
export const AXLES: Position[] = ['front', 'rear'];
export const SIDES: Position[] = ['left', 'right'];

const PROPER_NOUN_PATTERN = /^Panhard/;
const LAYOUTS_BY_POSITION_COUNT: Record<number, SectionLayout> = { 2: 'pair', 4: 'corners' };

export interface SectionDefinition {
  label: string;
  layout: SectionLayout;
  fields: TemplateField[];
}

export function defineField(key: string, label: string, spec: FieldSpec, shortLabel = label): TemplateField {
  return { key, label, shortLabel, ...spec };
}

/** The field `<key>_<position>`, labeled like "RR cold pressure". */
export function definePositionField(
  position: Position,
  key: string,
  label: string,
  spec: FieldSpec,
  shortLabel?: string,
): TemplateField {
  const inlineLabel = PROPER_NOUN_PATTERN.test(label) ? label : label.charAt(0).toLowerCase() + label.slice(1);
  return defineField(`${key}_${position}`, `${POSITION_LABELS[position]} ${inlineLabel}`, spec, shortLabel);
}

/** One measurement at each of `positions`, followed by the numbers calculated from them. */
export function defineGrid(
  positions: Position[],
  key: string,
  label: string,
  spec: FieldSpec,
  calculatedFields: TemplateField[] = [],
): SectionDefinition {
  const fields = positions.map((position) =>
    definePositionField(position, key, label, spec, POSITION_LABELS[position]),
  );
  return {
    label,
    layout: LAYOUTS_BY_POSITION_COUNT[positions.length] ?? 'single',
    fields: [...fields, ...calculatedFields],
  };
}

export function defineSection(label: string, fields: TemplateField[]): SectionDefinition {
  return { label, layout: 'single', fields };
}

export function defineGroup(label: string, sections: SectionDefinition[]): FieldGroup {
  return {
    label,
    fields: sections.flatMap((section) => section.fields),
    sections: sections.map(({ fields, ...section }) => ({ ...section, fieldKeys: fields.map((field) => field.key) })),
  };
}
