import { defineChoice, defineHole, defineNumber, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { defineField, defineGrid, defineSection, REAR_CORNERS, type SectionDefinition } from '../sections';
import type { NumberSpec, TemplateField } from '../types';
import { LOWER_HIGHER, SHORTER_LONGER } from './alignment';
import { SOFTER_STIFFER } from './springs';

function defineFrameHole(): NumberSpec {
  return defineHole(16, 'Down', 'Up', 'At the frame, counted from the bottom');
}

function defineLinkAngle(): NumberSpec {
  return defineNumber('°', [-30, 60], 0.5, describeSteps('Down', 'Up', 'Plus runs uphill to the frame'));
}

export function defineFourLink(): SectionDefinition[] {
  const length = defineNumber('in', [8, 30], 1 / 8, SHORTER_LONGER);
  const mount = defineChoice(['Ahead of axle', 'On top of axle', 'Behind axle']);
  return [
    defineGrid(REAR_CORNERS, 'upper_link_hole', 'Upper link hole', defineFrameHole()),
    defineGrid(REAR_CORNERS, 'lower_link_hole', 'Lower link hole', defineFrameHole()),
    defineGrid(REAR_CORNERS, 'upper_link_angle', 'Upper link angle', defineLinkAngle()),
    defineGrid(REAR_CORNERS, 'lower_link_angle', 'Lower link angle', defineLinkAngle()),
    defineGrid(REAR_CORNERS, 'upper_link_length', 'Upper link length', length),
    defineGrid(REAR_CORNERS, 'lower_link_length', 'Lower link length', length),
    defineGrid(
      REAR_CORNERS,
      'birdcage_index',
      'Birdcage index',
      defineNumber('hole', [-5, 5], 1, { hint: 'Holes from neutral; plus loads the spring' }),
    ),
    defineGrid(REAR_CORNERS, 'linkage_type', 'Linkage', defineChoice(['4-link', 'Z-link', 'Swing arm'])),
    defineGrid(REAR_CORNERS, 'spring_mount', 'Spring position', mount),
    defineGrid(REAR_CORNERS, 'shock_mount', 'Shock position', mount),
  ];
}

export function defineTrailingArms(): SectionDefinition[] {
  return [
    defineGrid(REAR_CORNERS, 'trailing_arm_hole', 'Trailing arm hole', defineFrameHole()),
    defineGrid(REAR_CORNERS, 'trailing_arm_angle', 'Trailing arm angle', defineLinkAngle()),
  ];
}

/** A J-bar is a Panhard bar that mounts at the pinion, so both use the same keys. */
export function definePanhardBar(name: 'J-bar' | 'Panhard', lengthRange: Range): SectionDefinition {
  const height = defineNumber('in', [0, 26], name === 'J-bar' ? 1 / 4 : 1 / 8, LOWER_HIGHER);
  const rake = defineNumber('in', [-12, 16], 1 / 4, {
    hint: 'Frame end minus axle end',
    formula: defineFormula('difference', 'panhard_frame_height', 'panhard_axle_height'),
  });
  return defineSection(name, [
    defineField('panhard_frame_height', `${name} at frame`, height),
    defineField('panhard_axle_height', `${name} at ${name === 'J-bar' ? 'pinion' : 'axle'}`, height),
    defineField('panhard_length', `${name} length`, defineNumber('in', lengthRange, 1 / 4, SHORTER_LONGER)),
    defineField('panhard_rake', `${name} rake`, rake),
  ]);
}

export function definePullBar(): SectionDefinition {
  return defineSection('Pull bar', [
    defineField(
      'pull_bar_angle',
      'Pull bar angle',
      defineNumber('°', [-5, 40], 1, { hint: 'Plus runs downhill to the frame' }),
    ),
    defineField('pull_bar_rate', 'Pull bar rate', defineNumber('lb/in', [200, 4000], 50, SOFTER_STIFFER)),
    defineField('pull_bar_preload', 'Pull bar preload', defineNumber('in', [0, 2], 1 / 16)),
  ]);
}

export function defineLiftArm(): SectionDefinition {
  return defineSection('Lift arm', [
    defineField('fifth_coil_rate', 'Fifth coil rate', defineNumber('lb/in', [75, 800], 25, SOFTER_STIFFER)),
    defineField('fifth_coil_distance', 'Fifth coil from axle', defineNumber('in', [20, 48], 1)),
    defineField('fifth_coil_preload', 'Fifth coil preload', defineNumber('in', [0, 3], 1 / 16)),
  ]);
}

export function defineThirdLinkAngle(): TemplateField {
  return defineField(
    'third_link_angle',
    'Third link angle',
    defineNumber('°', [-20, 35], 0.5, { hint: 'Plus runs downhill to the frame' }),
  );
}

export function defineLeftRearDrop(): TemplateField {
  return defineField(
    'droop_limit_lr',
    'LR drop',
    defineNumber('in', [0, 28], 1 / 8, { hint: 'At the end of the chain or limiter' }),
  );
}

export function defineRearSuspensionType(choices: string[]): TemplateField {
  return defineField('rear_suspension_type', 'Rear suspension', defineChoice(choices));
}

export function defineRearAxle(extraFields: TemplateField[]): SectionDefinition {
  return defineSection('Rear axle', [
    ...extraFields,
    defineField('pinion_angle', 'Pinion angle', defineNumber('°', [-10, 20], 0.5, { hint: 'Plus is nose down' })),
    defineField(
      'rear_axle_offset',
      'Rear axle offset',
      defineNumber('in', [-6, 6], 1 / 8, describeSteps('Left', 'Right', 'From the builder’s position; plus is right')),
    ),
  ]);
}

export function defineDifferentialType(): TemplateField {
  return defineField(
    'differential_type',
    'Differential',
    defineChoice(['Open', 'Viscous', 'Torque-sensing', 'Clutch', 'Locker', 'Spool']),
  );
}
