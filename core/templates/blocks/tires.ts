import { defineChoice, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  AXLES,
  CORNERS,
  defineField,
  defineGrid,
  defineSection,
  REAR_CORNERS,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { TemplateField } from '../types';

const COMPOUNDS = ['Extra soft', 'Soft', 'Medium', 'Hard', 'Extra hard'];

export const CORNER_PRESSURE_PINS = CORNERS.map((corner) => `cold_pressure_${corner}`);
export const OVAL_TIRE_PINS = [
  ...CORNER_PRESSURE_PINS,
  'tire_circumference_lr',
  'tire_circumference_rr',
  'stagger_rear',
];

export function defineColdPressures(positions: Position[], psiRange: Range, step: number): SectionDefinition {
  return defineGrid(positions, 'cold_pressure', 'Cold pressure', defineNumber('psi', psiRange, step));
}

export function defineCircumferences(inchRange: Range, step: number, maxStagger: number): SectionDefinition {
  const defineStagger = (right: Position, left: Position) =>
    defineNumber('in', [-3, maxStagger], step, {
      hint: 'Right circumference minus left',
      formula: defineFormula('difference', `tire_circumference_${right}`, `tire_circumference_${left}`),
    });
  return defineGrid(CORNERS, 'tire_circumference', 'Circumference', defineNumber('in', inchRange, step), [
    defineField('stagger_front', 'Front stagger', defineStagger('rf', 'lf')),
    defineField('stagger_rear', 'Rear stagger', defineStagger('rr', 'lr')),
  ]);
}

export function defineCompounds(positions: Position[]): SectionDefinition {
  return defineGrid(positions, 'tire_compound', 'Compound', defineChoice(COMPOUNDS));
}

export function defineTireNames(
  positions: Position[],
  hint = 'Brand, size, compound code or tire number',
): SectionDefinition {
  return defineGrid(positions, 'tire_name', 'Tire', defineText(hint));
}

export function defineTireSet(extraFields: TemplateField[] = []): SectionDefinition {
  return defineSection('Tire set', [
    defineField('tire_type', 'Tire type', defineChoice(['Slick', 'Treaded', 'Intermediate', 'Wet'])),
    defineField('tire_condition', 'Tire condition', defineChoice(['Sticker', 'Scrubbed', 'Used', 'Worn'])),
    ...extraFields,
    defineField('tire_set', 'Tire set', defineText('Brand, compound code and set number')),
  ]);
}

export function defineSetCompound(): TemplateField {
  return defineField('tire_compound', 'Tire compound', defineChoice(COMPOUNDS));
}

export function defineHotTargets(psiRange: Range): SectionDefinition {
  return defineGrid(AXLES, 'hot_pressure_target', 'Hot pressure target', defineNumber('psi', psiRange, 0.5));
}

export function defineRearWheelSpacing(inchRange: Range, step: number): SectionDefinition {
  return defineGrid(
    REAR_CORNERS,
    'wheel_spacing',
    'Wheel spacing',
    defineNumber('in', inchRange, step, describeSteps('In', 'Out')),
  );
}

export function defineWheelOffsets(): SectionDefinition[] {
  return [
    defineGrid(
      CORNERS,
      'wheel_backspace',
      'Wheel backspace',
      defineNumber('in', [0, 9], 1, describeSteps('Out', 'In', 'More backspace tucks the wheel in')),
    ),
    defineGrid(CORNERS, 'wheel_spacer', 'Wheel spacer', defineNumber('in', [0, 4], 1 / 4, describeSteps('In', 'Out'))),
  ];
}

export function defineTreadWork(): SectionDefinition {
  const choices = ['None', 'Ground', 'Needled', 'Siped', 'Grooved', 'Grooved and siped'];
  return defineGrid(CORNERS, 'tread_work', 'Tread work', defineChoice(choices));
}
