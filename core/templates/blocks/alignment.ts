import type { UnitId } from '../../units/units';
import { defineNumber, defineText, describeSteps, type NumberOptions, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  CORNERS,
  defineField,
  defineGrid,
  defineSection,
  FRONT_CORNERS,
  REAR_CORNERS,
  SIDES,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { TemplateField } from '../types';

export const LOWER_HIGHER = describeSteps('Lower', 'Higher');
export const SHORTER_LONGER = describeSteps('Shorter', 'Longer');
export const NARROWER_WIDER = describeSteps('Narrower', 'Wider');
export const CAMBER: NumberOptions = { hint: 'Negative leans the top of the tire in' };

export const TOE_OUT: NumberOptions = {
  ...describeSteps('Toe in', 'Toe out', 'Minus is toe-in'),
  signLabels: { positive: 'toe-out', negative: 'toe-in' },
};
export const TOE_IN: NumberOptions = {
  ...describeSteps('Toe out', 'Toe in', 'Minus is toe-out'),
  signLabels: { positive: 'toe-in', negative: 'toe-out' },
};

export function defineRideHeights(
  unit: UnitId,
  range: Range,
  step: number,
  { isOval = true } = {},
): SectionDefinition[] {
  const [, max] = range;
  const defineMeanHeight = (corners: Position[]) =>
    defineFormula('mean', ...corners.map((corner) => `ride_height_${corner}`));
  const defineHeightDifference = (minuend: Position[], subtrahend: Position[], hint: string) =>
    defineNumber(unit, [-max, max], step, {
      hint,
      formula: defineFormula('difference', defineMeanHeight(minuend), defineMeanHeight(subtrahend)),
    });
  const rake = defineField(
    'rake',
    'Rake',
    defineHeightDifference(REAR_CORNERS, FRONT_CORNERS, 'Rear height minus front'),
  );
  const tilt = defineField(
    'tilt',
    'Tilt',
    defineHeightDifference(['rf', 'rr'], ['lf', 'lr'], 'Right height minus left'),
  );
  return [
    defineGrid(
      CORNERS,
      'ride_height',
      'Ride height',
      defineNumber(unit, range, step, LOWER_HIGHER),
      isOval ? [rake, tilt] : [rake],
    ),
    defineSection('Measuring points', [
      defineField('measuring_points', 'Measured from', defineText('Where you take heights and spacing')),
    ]),
  ];
}

export function defineCamber(positions: Position[], degreeRange: Range, step: number): SectionDefinition {
  return defineGrid(positions, 'camber', 'Camber', defineNumber('°', degreeRange, step, CAMBER));
}

export function defineCaster(degreeRange: Range, step: number): SectionDefinition {
  const split = defineNumber('°', [-20, 20], step, {
    hint: 'RF caster minus LF',
    formula: defineFormula('difference', 'caster_rf', 'caster_lf'),
  });
  return defineGrid(FRONT_CORNERS, 'caster', 'Caster', defineNumber('°', degreeRange, step), [
    defineField('caster_split', 'Caster split', split),
  ]);
}

export function defineOvalToe(inchRange: Range, step: number, extraFields: TemplateField[] = []): SectionDefinition {
  return defineSection('Steering', [
    defineField('toe_out_front', 'Front toe', defineNumber('in', inchRange, step, TOE_OUT)),
    ...extraFields,
  ]);
}

export function defineWheelbases(inchRange: Range): SectionDefinition {
  return defineGrid(SIDES, 'wheelbase', 'Wheelbase', defineNumber('in', inchRange, 1 / 16, SHORTER_LONGER));
}
