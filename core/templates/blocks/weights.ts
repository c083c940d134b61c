import type { UnitId } from '../../units/units';
import { defineChoice, defineNumber, defineText, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { CORNERS, defineField, defineGrid, defineSection, type Position, type SectionDefinition } from '../sections';
import type { Formula, TemplateField } from '../types';

interface CornerWeightOptions {
  unit?: UnitId;
  range: Range;
  step?: number;
  isOval?: boolean;
}

function defineWeightSum(corners: Position[]): Formula {
  return defineFormula('sum', ...corners.map((corner) => `corner_weight_${corner}`));
}

function definePercentage(key: string, label: string, corners: Position[]): TemplateField {
  const formula = defineFormula(
    'product',
    100,
    defineFormula('quotient', defineWeightSum(corners), defineWeightSum(CORNERS)),
  );
  const hint = `${corners.join(' + ').toUpperCase()} as a share of the total`;
  return defineField(key, label, defineNumber('%', [20, 80], 0.1, { formula, hint }));
}

export function defineCornerWeights({
  unit = 'lb',
  range,
  step = 1,
  isOval = false,
}: CornerWeightOptions): SectionDefinition {
  const [min, max] = range;
  const bite = defineNumber(unit, [-max / 2, max / 2], step * 5, {
    hint: 'LR weight minus RR weight',
    formula: defineFormula('difference', 'corner_weight_lr', 'corner_weight_rr'),
  });
  return defineGrid(CORNERS, 'corner_weight', 'Corner weight', defineNumber(unit, range, step), [
    defineField(
      'total_weight',
      'Total weight',
      defineNumber(unit, [min * 4, max * 4], step, { formula: defineWeightSum(CORNERS) }),
    ),
    definePercentage('cross_percent', 'Cross weight', ['rf', 'lr']),
    definePercentage('left_percent', 'Left weight', ['lf', 'lr']),
    definePercentage('rear_percent', 'Rear weight', ['lr', 'rr']),
    definePercentage('front_percent', isOval ? 'Nose weight' : 'Front weight', ['lf', 'rf']),
    ...(isOval ? [defineField('bite', 'Bite', bite)] : []),
  ]);
}

export function defineBallast(maxPounds: number, step: number): SectionDefinition {
  return defineSection('Ballast', [
    defineField('ballast_weight', 'Ballast', defineNumber('lb', [0, maxPounds], step)),
    defineField('ballast_height', 'Ballast height', defineNumber('in', [0, 48], 1, { hint: 'Above the ground' })),
    defineField('ballast_position', 'Ballast position', defineText()),
  ]);
}

export function defineScalingState(maxGallons: number): SectionDefinition {
  const marginFormula = defineFormula(
    'difference',
    'total_weight',
    defineFormula('coalesce', 'fuel_burn_weight', 0),
    'minimum_weight',
  );
  return defineSection('On the scales', [
    defineField('driver_aboard', 'Driver aboard', defineChoice(['No', 'Yes'])),
    defineField('fuel_load', 'Fuel load', defineNumber('gal', [0, maxGallons], maxGallons > 5 ? 0.5 : 0.1)),
    defineField('minimum_weight', 'Class minimum', defineNumber('lb', [100, 5000], 5)),
    defineField(
      'fuel_burn_weight',
      'Fuel burn-off',
      defineNumber('lb', [0, maxGallons * 8], 1, { hint: 'Weight of the fuel used in a race' }),
    ),
    defineField(
      'weight_margin',
      'Weight margin',
      defineNumber('lb', [-500, 1500], 1, { formula: marginFormula, hint: 'Above the class minimum after the race' }),
    ),
  ]);
}
