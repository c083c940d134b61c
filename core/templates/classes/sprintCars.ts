import { defineOvalToe, defineRideHeights, LOWER_HIGHER } from '../blocks/alignment';
import { defineDetails } from '../blocks/details';
import { defineFuelInjection, defineIgnitionTiming, defineMainJet } from '../blocks/engine';
import { defineQuickChange, defineSprockets } from '../blocks/gearing';
import { defineDirtTrackReadings, defineOvalCarReadings } from '../blocks/readings';
import { DIRT_OVAL_SESSIONS } from '../blocks/sessionLabels';
import { defineOvalShocks } from '../blocks/shocks';
import { defineAdjusterTurns, defineSpringRates, defineTorsionBars, defineTorsionGeometry } from '../blocks/springs';
import {
  defineCircumferences,
  defineColdPressures,
  defineCompounds,
  defineRearWheelSpacing,
  defineTireNames,
  defineTreadWork,
} from '../blocks/tires';
import { DIRT_TRACK_STATES } from '../blocks/trackStates';
import { defineBallast, defineCornerWeights, defineScalingState } from '../blocks/weights';
import { defineChoice, defineHole, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import {
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  REAR_CORNERS,
  type SectionDefinition,
} from '../sections';
import type { ClassDefinition, FieldGroup, TemplateField } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

interface OpenWheelOptions {
  circumferenceRange: Range;
  barSizeRange: Range;
  cornerWeightRange: Range;
  /** Set where a corner may run a coil-over instead of a bar. */
  coilRange?: Range;
  wings?: FieldGroup;
  drivetrain: SectionDefinition[];
}

function defineWings(extraFields: TemplateField[] = []): FieldGroup {
  return defineGroup('Wings', [
    defineSection('Wings', [
      defineField('top_wing_angle', 'Top wing angle', defineNumber('°', [0, 45], 1)),
      defineField(
        'top_wing_setback',
        'Top wing setback',
        defineNumber('in', [0, 24], 1 / 2, describeSteps('Forward', 'Back', 'From full forward')),
      ),
      defineField('nose_wing_angle', 'Nose wing angle', defineNumber('°', [0, 45], 1)),
      defineField('wicker_height', 'Wicker height', defineNumber('in', [0, 4], 1 / 4)),
      ...extraFields,
    ]),
  ]);
}

function defineAxleLocation(): SectionDefinition[] {
  return [
    defineSection('Roll centers', [
      defineField('panhard_height_front', 'Front Panhard height', defineNumber('in', [0, 16], 1 / 4, LOWER_HIGHER)),
      defineField(
        'rear_locator_hole',
        'Rear locator hole',
        defineHole(10, 'Lower', 'Higher', 'Hole 1 gives the lowest roll center'),
      ),
      defineField('rear_locator_type', 'Rear locator', defineChoice(['Jacob’s ladder', 'Panhard bar'])),
    ]),
    defineOvalToe([-1, 1], 1 / 16, [defineField('caster_rf', 'RF caster', defineNumber('°', [0, 22], 0.5))]),
    defineGrid(
      CORNERS,
      'axle_square',
      'Axle square',
      defineNumber('in', [0, 70], 1 / 16, { hint: 'From the builder’s reference point' }),
    ),
  ];
}

function defineOpenWheelCar(options: OpenWheelOptions): ClassDefinition {
  const { circumferenceRange, coilRange, wings } = options;
  const coilSections = coilRange
    ? [
        defineGrid(CORNERS, 'spring_type', 'Bar or coil', defineChoice(['Torsion bar', 'Coil-over'])),
        defineSpringRates(coilRange, 5, 'Coil spring rate'),
      ]
    : [];
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [2, 30], 0.25),
        defineCircumferences(circumferenceRange, 1 / 4, 24),
        defineRearWheelSpacing([0, 28], 1 / 4),
        defineGrid(REAR_CORNERS, 'bleeder_pressure', 'Bleeder setting', defineNumber('psi', [2, 30], 0.25)),
        defineCompounds(CORNERS),
        defineTreadWork(),
        defineTireNames(CORNERS),
      ]),
      defineGroup('Bars', [
        defineTorsionBars(options.barSizeRange),
        defineAdjusterTurns('Turns off the block', 20),
        defineGrid(CORNERS, 'block_height', 'Block height', defineNumber('in', [0.5, 8], 1 / 8, LOWER_HIGHER)),
        ...coilSections,
        ...defineTorsionGeometry(),
      ]),
      defineOvalShocks([defineGrid(['lr'], 'bump_stop_gap', 'Bump rubber gap', defineNumber('in', [0, 6], 1 / 8))]),
      ...(wings ? [wings] : []),
      defineGroup('Chassis', [...defineRideHeights('in', [1, 20], 1 / 16), ...defineAxleLocation()]),
      defineGroup('Gear and fuel', options.drivetrain),
      defineGroup('Weights', [
        defineCornerWeights({ range: options.cornerWeightRange, isOval: true }),
        defineBallast(300, 5),
        defineScalingState(40),
      ]),
      defineDetails(),
    ],
    readingGroups: [...defineOvalCarReadings(40, circumferenceRange), defineDirtTrackReadings()],
    handlingChips: defineHandlingChips({
      entry: ['unstable'],
      middle: ['no_side_bite', 'bouncing', 'bicycling'],
      exit: ['no_drive', 'wheelie'],
    }),
    trackStates: defineTrackStates(DIRT_TRACK_STATES),
    sessionLabels: DIRT_OVAL_SESSIONS,
    defaultPinnedFields: [
      'cold_pressure_lr',
      'cold_pressure_rr',
      'tire_circumference_lr',
      'tire_circumference_rr',
      'stagger_rear',
      'wheel_spacing_lr',
      'wheel_spacing_rr',
      ...CORNERS.map((corner) => `adjuster_turns_${corner}`),
      ...(wings ? ['top_wing_angle', 'top_wing_setback'] : ['shock_rebound_lr', 'shock_rebound_rr']),
    ],
  };
}

function defineSprintChassis(): OpenWheelOptions {
  return {
    circumferenceRange: [70, 114],
    barSizeRange: [750, 1700],
    cornerWeightRange: [100, 900],
    drivetrain: [defineQuickChange(), defineFuelInjection()],
  };
}

export function defineSprintCar(): ClassDefinition {
  return defineOpenWheelCar({ ...defineSprintChassis(), wings: defineWings() });
}

export function defineNonWingSprint(): ClassDefinition {
  return defineOpenWheelCar(defineSprintChassis());
}

export function defineMidget(): ClassDefinition {
  return defineOpenWheelCar({
    circumferenceRange: [58, 94],
    barSizeRange: [550, 1100],
    cornerWeightRange: [75, 650],
    coilRange: [50, 450],
    drivetrain: [defineQuickChange(), defineFuelInjection()],
  });
}

export function defineMicroSprint(): ClassDefinition {
  return defineOpenWheelCar({
    circumferenceRange: [44, 80],
    barSizeRange: [500, 1050],
    cornerWeightRange: [50, 500],
    coilRange: [40, 350],
    wings: defineWings([defineField('wing_configuration', 'Running as', defineChoice(['Non-wing', 'Winged']))]),
    drivetrain: [
      defineSprockets({
        labels: ['Engine sprocket', 'Axle sprocket'],
        frontRange: [8, 24],
        rearRange: [30, 80],
        hasInternalRatio: true,
      }),
      defineSection('Fuel and ignition', [
        defineMainJet(),
        defineIgnitionTiming(),
        defineField('fuel_map', 'Fuel map or pill', defineText()),
      ]),
    ],
  });
}
