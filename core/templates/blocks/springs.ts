import { convertToStored } from '../../units/units';
import { defineChoice, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  CORNERS,
  defineField,
  defineGrid,
  definePositionField,
  defineSection,
  REAR_CORNERS,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { Formula, NumberSpec } from '../types';

export const SOFTER_STIFFER = describeSteps('Softer', 'Stiffer');

/** Shear modulus of spring steel × π / 32, in psi. */
const TORSION_CONSTANT = 1_129_000;

export function defineSpringRates(poundRange: Range, step: number, label = 'Spring rate'): SectionDefinition {
  const [, max] = poundRange;
  const defineSplit = (right: Position, left: Position) =>
    defineNumber('lb/in', [-max, max], step, {
      hint: 'Right rate minus left',
      formula: defineFormula('difference', `spring_rate_${right}`, `spring_rate_${left}`),
    });
  return defineGrid(CORNERS, 'spring_rate', label, defineNumber('lb/in', poundRange, step, SOFTER_STIFFER), [
    defineField('spring_split_front', 'Front spring split', defineSplit('rf', 'lf')),
    defineField('spring_split_rear', 'Rear spring split', defineSplit('rr', 'lr')),
  ]);
}

export function defineAdjusterTurns(label: string, maxTurns: number): SectionDefinition {
  const options = describeSteps('Out', 'In', 'Turns in add load to that corner');
  return defineGrid(CORNERS, 'adjuster_turns', label, defineNumber('turns', [-maxTurns, maxTurns], 1 / 4, options));
}

export function defineTorsionBars(sizeRange: Range): SectionDefinition {
  const options = { ...describeSteps('Softer', 'Stiffer', '1025 is a 1.025 in bar'), acceptsThousandths: true };
  return defineGrid(CORNERS, 'torsion_bar', 'Torsion bar', defineNumber('size', sizeRange, 25, options));
}

function defineTorsionRate(corner: Position): NumberSpec {
  const defineDiameterTerm = (size: Formula) => defineFormula('power', defineFormula('quotient', size, 1000), 4);
  const defineInches = (fieldKey: string) => defineFormula('quotient', fieldKey, convertToStored(1, 'in'));
  const crossSection = defineFormula(
    'difference',
    defineDiameterTerm(`torsion_bar_${corner}`),
    defineDiameterTerm(defineFormula('coalesce', `torsion_bar_bore_${corner}`, 0)),
  );
  const poundsPerInch = defineFormula(
    'quotient',
    defineFormula('product', TORSION_CONSTANT, crossSection),
    defineInches('torsion_bar_length'),
    defineFormula('power', defineInches(`torsion_arm_length_${corner}`), 2),
  );
  return defineNumber('lb/in', [20, 2000], 5, {
    hint: 'At the end of the arm',
    formula: defineFormula('product', poundsPerInch, convertToStored(1, 'lb/in')),
  });
}

export function defineTorsionGeometry(): SectionDefinition[] {
  const bore = defineNumber('size', [0, 1250], 25, { hint: 'Leave blank for a solid bar', acceptsThousandths: true });
  return [
    defineGrid(CORNERS, 'torsion_arm_length', 'Arm length', defineNumber('in', [4, 24], 1 / 4)),
    defineGrid(CORNERS, 'torsion_bar_bore', 'Hollow bar bore', bore),
    defineSection('Bar rate', [
      defineField(
        'torsion_bar_length',
        'Bar working length',
        defineNumber('in', [12, 40], 1 / 2, { hint: 'Between the splines' }),
      ),
      ...CORNERS.map((corner) => definePositionField(corner, 'torsion_rate', 'Bar rate', defineTorsionRate(corner))),
    ]),
  ];
}

export function defineStackedSprings(corners: Position[]): SectionDefinition[] {
  const combinedRates = corners.map((corner) => {
    const rateKeys = [`spring_rate_${corner}`, `stacked_spring_rate_${corner}`];
    const formula = defineFormula('quotient', defineFormula('product', ...rateKeys), defineFormula('sum', ...rateKeys));
    return definePositionField(
      corner,
      'combined_spring_rate',
      'Combined rate',
      defineNumber('lb/in', [10, 1500], 5, { formula }),
    );
  });
  return [
    defineGrid(
      corners,
      'stacked_spring_rate',
      'Stacked spring',
      defineNumber('lb/in', [25, 2000], 25, SOFTER_STIFFER),
      combinedRates,
    ),
    defineGrid(corners, 'lockout_gap', 'Lockout gap', defineNumber('in', [0, 8], 1 / 16)),
  ];
}

export function defineBumpStops(corners: Position[]): SectionDefinition[] {
  return [
    defineGrid(corners, 'bump_stop', 'Bump stop', defineText('Make, color or rate')),
    defineGrid(corners, 'bump_stop_gap', 'Bump stop gap', defineNumber('in', [0, 8], 1 / 16)),
    defineGrid(corners, 'packers', 'Packers', defineNumber('in', [0, 5], 1 / 16)),
  ];
}

export function defineSmasherLoads(): SectionDefinition[] {
  return [
    defineGrid(CORNERS, 'smasher_load', 'Smasher load', defineNumber('lb', [0, 5000], 5)),
    defineGrid(
      CORNERS,
      'smasher_length',
      'Length at that load',
      defineNumber('in', [8, 30], 1 / 16, { hint: 'Shock center to center' }),
    ),
  ];
}

export function defineSpringRubbers(): SectionDefinition {
  return defineGrid(CORNERS, 'spring_rubbers', 'Spring rubbers', defineNumber('number', [0, 4], 0.25, SOFTER_STIFFER));
}

export function defineLeafSprings(): SectionDefinition[] {
  return [
    defineGrid(REAR_CORNERS, 'leaf_arch', 'Leaf arch', defineNumber('in', [0, 12], 1 / 8)),
    defineGrid(REAR_CORNERS, 'lowering_block', 'Lowering block', defineNumber('in', [0, 6], 1 / 4)),
    defineGrid(
      REAR_CORNERS,
      'shackle_hole',
      'Shackle hole',
      defineChoice(['Bottom', 'Lower middle', 'Middle', 'Upper middle', 'Top']),
    ),
  ];
}
