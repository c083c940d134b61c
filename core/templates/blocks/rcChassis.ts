import { defineChoice, defineHole, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  AXLES,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { FieldGroup, NumberSpec, TemplateField } from '../types';
import { LOWER_HIGHER, NARROWER_WIDER, SHORTER_LONGER, TOE_IN, TOE_OUT } from './alignment';
import { SOFTER_STIFFER } from './springs';

export const THINNER_THICKER = describeSteps('Thinner', 'Thicker');

function defineWashers(): NumberSpec {
  return defineNumber('mm', [0, 10], 0.5);
}

export function defineRcRideHeights(positions: Position[], range: Range, step: number): SectionDefinition {
  const rake = defineNumber('mm', [-15, 15], step, {
    hint: 'Rear height minus front',
    formula: defineFormula('difference', 'ride_height_rear', 'ride_height_front'),
  });
  return defineGrid(positions, 'ride_height', 'Ride height', defineNumber('mm', range, step, LOWER_HIGHER), [
    defineField('rake', 'Rake', rake),
  ]);
}

/** Oil in wt differs between brands and never converts to cSt, so each scale has its own fields. */
export function defineShockOils(positions: Position[], usualScale: 'wt' | 'cSt'): SectionDefinition[] {
  const weight = defineGrid(
    positions,
    'shock_oil_wt',
    'Shock oil (wt)',
    defineNumber('wt', [5, 100], 2.5, THINNER_THICKER),
  );
  const viscosity = defineGrid(
    positions,
    'shock_oil_cst',
    'Shock oil (cSt)',
    defineNumber('cSt', [50, 2000], 25, THINNER_THICKER),
  );
  return usualScale === 'wt' ? [weight, viscosity] : [viscosity, weight];
}

export function defineRcShocks(positions: Position[], usualScale: 'wt' | 'cSt', springRate: NumberSpec): FieldGroup {
  return defineGroup('Shocks', [
    ...defineShockOils(positions, usualScale),
    defineGrid(positions, 'spring_name', 'Spring', defineText('Brand and color')),
    defineGrid(positions, 'spring_rate', 'Spring rate', { ...springRate, ...SOFTER_STIFFER }),
    defineGrid(positions, 'piston_hole_count', 'Piston holes', defineNumber('number', [1, 12], 1)),
    defineGrid(
      positions,
      'piston_hole_size',
      'Piston hole size',
      defineNumber('mm', [0.6, 3], 0.1, describeSteps('Firmer', 'Softer')),
    ),
    defineGrid(
      positions,
      'shock_tower_hole',
      'Shock tower hole',
      defineHole(8, 'Laid down', 'Upright', 'Hole 1 is the innermost'),
    ),
    defineGrid(positions, 'shock_arm_hole', 'Shock arm hole', defineChoice(['A (inner)', 'B (middle)', 'C (outer)'])),
    defineGrid(positions, 'shock_stroke', 'Shock stroke', defineNumber('mm', [3, 70], 0.5)),
    defineGrid(
      positions,
      'shock_length',
      'Shock length',
      defineNumber('mm', [35, 160], 0.5, describeSteps('Less droop', 'More droop', 'Eye to eye, extended')),
    ),
  ]);
}

export function defineRcToe(axles: Position[]): SectionDefinition {
  const front = defineField('toe_out_angle_front', 'Front toe', defineNumber('°', [-6, 6], 0.25, TOE_OUT));
  const rear = defineField('toe_in_angle_rear', 'Rear toe', defineNumber('°', [-2, 8], 0.5, TOE_IN));
  return defineSection('Toe per side', axles.includes('rear') ? [front, rear] : [front]);
}

export function defineRcSteering(casterRange: Range): SectionDefinition {
  return defineSection('Steering', [
    defineField('caster_front', 'Caster', defineNumber('°', casterRange, 0.5)),
    defineField('ackermann_washers', 'Ackermann washers', defineWashers()),
    defineField('bump_steer_washers', 'Bump steer washers', defineWashers()),
  ]);
}

export function defineRcRollBars(): SectionDefinition {
  return defineGrid(
    AXLES,
    'sway_bar_diameter',
    'Roll bar',
    defineNumber('mm', [0, 4], 0.1, describeSteps('Softer', 'Stiffer', '0 is no bar')),
  );
}

export function defineRcLinks(): FieldGroup {
  return defineGroup('Links', [
    defineGrid(AXLES, 'inner_ball_stud_washers', 'Inner ball stud washers', defineWashers()),
    defineGrid(AXLES, 'outer_ball_stud_washers', 'Outer ball stud washers', defineWashers()),
    defineGrid(AXLES, 'camber_link_holes', 'Camber link holes', defineText('Inner and outer, such as 2B')),
    defineSection('Arm angles', [
      defineField('kick_up', 'Kick-up', defineNumber('°', [-5, 35], 0.5)),
      defineField('anti_squat', 'Anti-squat', defineNumber('°', [-5, 8], 0.5)),
    ]),
    defineGrid(AXLES, 'hinge_pin_inserts', 'Hinge pin inserts', defineText('Position in each arm mount')),
    defineGrid(AXLES, 'axle_height', 'Axle height', defineNumber('mm', [-4, 8], 0.5, LOWER_HIGHER)),
    defineGrid(AXLES, 'hex_width', 'Hex width', defineNumber('mm', [-2, 12], 0.5, NARROWER_WIDER)),
  ]);
}

export function defineRcLayout(extraFields: TemplateField[] = []): SectionDefinition {
  return defineSection('Layout', [
    defineField('wheelbase', 'Wheelbase', defineNumber('mm', [170, 400], 1, SHORTER_LONGER)),
    defineField(
      'battery_position',
      'Battery position',
      defineHole(8, 'Forward', 'Rearward', 'Position 1 is furthest forward'),
    ),
    defineField('ballast_weight', 'Ballast', defineNumber('g', [0, 600], 5)),
    ...extraFields,
    defineField('ballast_position', 'Ballast position', defineText()),
    defineField('chassis_flex', 'Chassis and flex', defineText('Material, braces and screws')),
  ]);
}

export function defineRcTotalWeight(): TemplateField {
  return defineField('total_weight', 'Total weight', defineNumber('g', [500, 5500], 5));
}

export function defineRcBody(extraFields: TemplateField[]): SectionDefinition {
  return defineSection('Body', [...extraFields, defineField('body_name', 'Body and wing', defineText())]);
}

export function defineRcWingAngle(): TemplateField {
  return defineField('wing_angle_rear', 'Wing angle', defineNumber('°', [-5, 45], 1));
}

export function defineRcBodyOffset(): TemplateField {
  return defineField(
    'body_offset',
    'Body position',
    defineNumber('mm', [-20, 20], 1, describeSteps('Rearward', 'Forward', 'From the standard position')),
  );
}
