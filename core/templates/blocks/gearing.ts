import { defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { defineField, defineSection, type SectionDefinition } from '../sections';
import type { Formula, TemplateField } from '../types';

/** More teeth on a driven gear, or a higher ratio, shortens the gearing; more on a driving gear makes it taller. */
export const DRIVEN_GEAR = describeSteps('Taller', 'Shorter');
export const DRIVING_GEAR = describeSteps('Shorter', 'Taller');

export const SPROCKET_PINS = ['sprocket_teeth_front', 'sprocket_teeth_rear', 'final_drive'];

export function defineFinalDrive(formula?: Formula): TemplateField {
  return defineField(
    'final_drive',
    'Final drive',
    defineNumber('ratio', [0.5, 25], 0.01, { ...DRIVEN_GEAR, ...(formula !== undefined && { formula }) }),
  );
}

function defineRingAndPinion(): TemplateField {
  return defineField('ring_and_pinion', 'Ring and pinion', defineNumber('ratio', [2, 8], 0.01, DRIVEN_GEAR));
}

export function defineQuickChange(): SectionDefinition {
  return defineSection('Quick-change', [
    defineField('quick_change_top_teeth', 'Top gear', defineNumber('teeth', [12, 45], 1, DRIVEN_GEAR)),
    defineField('quick_change_bottom_teeth', 'Bottom gear', defineNumber('teeth', [12, 45], 1, DRIVING_GEAR)),
    defineRingAndPinion(),
    defineField('quick_change_set', 'Gear set', defineText('The number on the box')),
    defineFinalDrive(
      defineFormula(
        'product',
        'ring_and_pinion',
        defineFormula('quotient', 'quick_change_top_teeth', 'quick_change_bottom_teeth'),
      ),
    ),
  ]);
}

export function defineAxleGearing(): SectionDefinition {
  return defineSection('Gear', [
    defineRingAndPinion(),
    defineField(
      'transmission_ratio',
      'Transmission ratio',
      defineNumber('ratio', [0.5, 5], 0.01, { hint: 'Of the gear you race in; 1 for direct' }),
    ),
    defineField('racing_gear', 'Gear used', defineNumber('number', [1, 6], 1)),
    defineFinalDrive(defineFormula('product', 'ring_and_pinion', 'transmission_ratio')),
  ]);
}

interface SprocketOptions {
  labels: [front: string, rear: string];
  frontRange: Range;
  rearRange: Range;
  /** The engine has a gearbox or primary reduction that racers include in the ratio they quote. */
  hasInternalRatio?: boolean;
  extraFields?: TemplateField[];
}

export function defineInternalRatio(): TemplateField {
  return defineField(
    'internal_ratio',
    'Internal ratio',
    defineNumber('ratio', [1, 10], 0.01, { hint: 'The reduction inside the gearbox' }),
  );
}

export function defineSprockets({
  labels,
  frontRange,
  rearRange,
  hasInternalRatio,
  extraFields = [],
}: SprocketOptions): SectionDefinition {
  const chainFormula = defineFormula('quotient', 'sprocket_teeth_rear', 'sprocket_teeth_front');
  const ratioFields = hasInternalRatio
    ? [
        defineInternalRatio(),
        defineField('chain_ratio', 'Chain ratio', defineNumber('ratio', [0.3, 12], 0.01, { formula: chainFormula })),
        defineFinalDrive(defineFormula('product', 'chain_ratio', 'internal_ratio')),
      ]
    : [defineFinalDrive(chainFormula)];
  return defineSection('Sprockets', [
    defineField('sprocket_teeth_front', labels[0], defineNumber('teeth', frontRange, 1, DRIVING_GEAR)),
    defineField('sprocket_teeth_rear', labels[1], defineNumber('teeth', rearRange, 1, DRIVEN_GEAR)),
    ...extraFields,
    ...ratioFields,
  ]);
}
