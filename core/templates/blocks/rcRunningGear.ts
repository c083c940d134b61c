import { defineChoice, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { FieldGroup, Formula, TemplateField } from '../types';
import { defineClutch, defineMixtureNeedles } from './engine';
import { defineFinalDrive, defineInternalRatio, DRIVEN_GEAR, DRIVING_GEAR } from './gearing';
import { THINNER_THICKER } from './rcChassis';
import { defineEngineTemperatures } from './readings';
import { defineCompounds, defineTireNames } from './tires';

export function defineTireDiameters(
  positions: Position[],
  range: Range,
  calculatedFields: TemplateField[] = [],
): SectionDefinition {
  return defineGrid(positions, 'tire_diameter', 'Tire diameter', defineNumber('mm', range, 0.1), calculatedFields);
}

export function defineRcTires(positions: Position[], extraSections: SectionDefinition[]): FieldGroup {
  const additiveWidth = defineChoice(['None', 'Quarter', 'Half', 'Three quarters', 'Full']);
  return defineGroup('Tires', [
    defineTireNames(positions, 'Brand, tread and compound name'),
    defineCompounds(positions),
    defineSection('Tire prep', [
      defineField('additive_width_front', 'Front additive width', additiveWidth),
      defineField('additive_width_rear', 'Rear additive width', additiveWidth),
      defineField('additive_soak_time', 'Soak time', defineNumber('min', [0, 120], 1)),
      defineField('sidewall_glue_front', 'Front sidewall glue', defineChoice(['None', 'Half', 'Full'])),
      defineField('tire_additive', 'Additive', defineText()),
    ]),
    ...extraSections,
  ]);
}

export function defineTireInserts(positions: Position[]): SectionDefinition {
  return defineGrid(positions, 'tire_insert', 'Insert and wheel', defineText());
}

interface RcGearingOptions {
  isDirectDrive?: boolean;
  tireDiameter?: Formula;
}

export function defineRcGearing({
  isDirectDrive = false,
  tireDiameter = 'tire_diameter_rear',
}: RcGearingOptions = {}): SectionDefinition {
  const spurRatio = defineFormula('quotient', 'spur_teeth', 'pinion_teeth');
  const rollout = defineNumber('mm', [5, 250], 0.5, {
    ...describeSteps('Shorter', 'Taller', 'Distance per motor revolution'),
    formula: defineFormula('quotient', defineFormula('product', Math.PI, tireDiameter), 'final_drive'),
  });
  return defineSection('Gearing', [
    defineField('pinion_teeth', 'Pinion', defineNumber('teeth', [8, 80], 1, DRIVING_GEAR)),
    defineField('spur_teeth', 'Spur', defineNumber('teeth', [30, 140], 1, DRIVEN_GEAR)),
    ...(isDirectDrive ? [] : [defineInternalRatio()]),
    defineFinalDrive(isDirectDrive ? spurRatio : defineFormula('product', spurRatio, 'internal_ratio')),
    defineField('rollout', 'Rollout', rollout),
  ]);
}

export function defineDifferentialOils(positions: Position[]): SectionDefinition {
  return defineGrid(
    positions,
    'differential_oil',
    'Diff oil',
    defineNumber('cSt', [500, 2_500_000], 1000, { ...THINNER_THICKER, hint: 'You can type 7k' }),
  );
}

export function defineSlipper(): TemplateField {
  return defineField(
    'slipper_turns_out',
    'Slipper',
    defineNumber('turns', [0, 8], 1 / 8, describeSteps('Tighter', 'Looser', 'Turns out from locked')),
  );
}

export function defineRcDifferentialType(): TemplateField {
  return defineField('differential_type', 'Differential', defineChoice(['Ball', 'Gear', 'Spool']));
}

export function defineRcElectronics(extraSections: SectionDefinition[] = []): FieldGroup {
  const timing = defineNumber('°', [0, 70], 1);
  const endpoint = defineNumber('%', [20, 150], 1);
  const exponential = defineNumber('%', [-100, 100], 5);
  return defineGroup('Power and radio', [
    defineSection('Motor and speed control', [
      defineField('drag_brake', 'Drag brake', defineNumber('%', [0, 100], 1)),
      defineField('punch', 'Punch', defineNumber('number', [0, 100], 1, describeSteps('Softer', 'Harder'))),
      defineField('motor_timing', 'Motor timing', timing),
      defineField('boost_timing', 'Boost timing', timing),
      defineField(
        'motor_turns',
        'Motor turns',
        defineNumber('number', [2, 40], 0.5, describeSteps('Faster', 'Slower')),
      ),
      defineField('battery_name', 'Battery', defineText()),
    ]),
    ...extraSections,
    defineSection('Radio', [
      defineField('steering_endpoint', 'Steering endpoint', endpoint),
      defineField('brake_endpoint', 'Brake endpoint', endpoint),
      defineField('steering_expo', 'Steering expo', exponential),
      defineField('throttle_expo', 'Throttle expo', exponential),
    ]),
  ]);
}

export function defineNitroEngine(): SectionDefinition[] {
  return [
    defineSection('Nitro engine', [
      ...defineMixtureNeedles(),
      defineField('nitro_percent', 'Nitro content', defineNumber('%', [5, 50], 1)),
      defineField('venturi_diameter', 'Venturi', defineNumber('mm', [4, 10], 0.5)),
      defineField('glow_plug', 'Glow plug', defineText()),
      defineField('exhaust_name', 'Header and pipe', defineText()),
    ]),
    defineClutch(),
  ];
}

export function defineRcReadings(extraFields: TemplateField[] = []): FieldGroup[] {
  const capacityUsed = defineField(
    'battery_capacity_used',
    'Battery used (mAh)',
    defineNumber('number', [0, 12000], 50),
  );
  return [
    defineGroup('Power', [
      defineSection('After the run', [
        ...defineEngineTemperatures(['motor', 'speed_control']),
        capacityUsed,
        ...extraFields,
      ]),
    ]),
  ];
}
