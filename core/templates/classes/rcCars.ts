import { defineCamber, defineCaster, defineRideHeights, NARROWER_WIDER, TOE_IN } from '../blocks/alignment';
import { defineDetails } from '../blocks/details';
import {
  defineRcBody,
  defineRcBodyOffset,
  defineRcLayout,
  defineRcLinks,
  defineRcRideHeights,
  defineRcRollBars,
  defineRcShocks,
  defineRcSteering,
  defineRcToe,
  defineRcTotalWeight,
  defineRcWingAngle,
  defineShockOils,
  THINNER_THICKER,
} from '../blocks/rcChassis';
import {
  defineDifferentialOils,
  defineNitroEngine,
  defineRcDifferentialType,
  defineRcElectronics,
  defineRcGearing,
  defineRcReadings,
  defineRcTires,
  defineSlipper,
  defineTireDiameters,
  defineTireInserts,
} from '../blocks/rcRunningGear';
import { RC_SESSIONS } from '../blocks/sessionLabels';
import { SOFTER_STIFFER } from '../blocks/springs';
import { RC_TRACK_STATES } from '../blocks/trackStates';
import { defineCornerWeights } from '../blocks/weights';
import { defineChoice, defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  AXLES,
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  REAR_CORNERS,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { ClassDefinition, FieldGroup } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

const FRONT_CENTER_REAR: Position[] = ['front', 'center', 'rear'];
const GEARING_PINS = ['pinion_teeth', 'spur_teeth', 'final_drive'];
const HEIGHT_PINS = ['ride_height_front', 'ride_height_rear'];
const SUSPENSION_PINS = [
  ...HEIGHT_PINS,
  'camber_front',
  'camber_rear',
  'sway_bar_diameter_front',
  'sway_bar_diameter_rear',
];

interface RcCarOptions {
  groups: FieldGroup[];
  pinnedFields: string[];
  middleChips?: string[];
  exitChips?: string[];
  readingGroups?: FieldGroup[];
}

function defineRcCar({
  groups,
  pinnedFields,
  middleChips = [],
  exitChips = [],
  readingGroups = defineRcReadings(),
}: RcCarOptions): ClassDefinition {
  const surface = defineField(
    'track_surface',
    'Surface',
    defineChoice(['Dirt', 'Clay', 'Asphalt', 'Turf', 'Gray carpet', 'Black carpet']),
  );
  return {
    version: 1,
    groups: [...groups, defineDetails({ engineLabel: 'Motor', extraFields: [surface] })],
    readingGroups,
    handlingChips: defineHandlingChips(
      {
        entry: ['unstable', 'edgy', 'lazy'],
        middle: ['traction_roll', ...middleChips],
        exit: ['no_drive', ...exitChips],
      },
      { tight: 'Push', bottoming: 'Chassis slap' },
    ),
    trackStates: defineTrackStates(RC_TRACK_STATES),
    sessionLabels: RC_SESSIONS,
    defaultPinnedFields: [...pinnedFields, ...GEARING_PINS],
  };
}

function defineBuggyChassis(oilScale: 'wt' | 'cSt', drivetrain: SectionDefinition[]): FieldGroup[] {
  return [
    defineGroup('Suspension', [
      defineRcRideHeights(AXLES, [8, 45], 0.5),
      defineCamber(AXLES, [-8, 3], 0.25),
      defineRcToe(AXLES),
      defineRcRollBars(),
      defineRcSteering([0, 40]),
    ]),
    defineRcShocks(AXLES, oilScale, defineNumber('lb/in', [1, 10], 0.1)),
    defineRcTires(AXLES, [defineTireInserts(AXLES), defineTireDiameters(AXLES, [60, 140])]),
    defineGroup('Drivetrain', [...drivetrain, defineRcGearing()]),
    defineRcLinks(),
    defineGroup('Chassis', [defineRcLayout([defineRcTotalWeight()]), defineRcBody([defineRcWingAngle()])]),
  ];
}

function defineTenthScaleBuggy(differentials: Position[]): ClassDefinition {
  const transmission = defineSection('Transmission', [
    defineRcDifferentialType(),
    defineSlipper(),
    defineField('differential_height', 'Diff height', defineNumber('mm', [-2, 8], 0.5)),
  ]);
  return defineRcCar({
    groups: [...defineBuggyChassis('wt', [defineDifferentialOils(differentials), transmission]), defineRcElectronics()],
    pinnedFields: [...SUSPENSION_PINS, 'shock_oil_wt_front', 'shock_oil_wt_rear'],
    middleChips: ['bouncing', 'bottoming'],
    exitChips: ['diffs_out'],
  });
}

export function defineTwoWheelDriveBuggy(): ClassDefinition {
  return defineTenthScaleBuggy(['rear']);
}

export function defineFourWheelDriveBuggy(): ClassDefinition {
  return defineTenthScaleBuggy(FRONT_CENTER_REAR);
}

export function defineEighthScaleBuggy(): ClassDefinition {
  return defineRcCar({
    groups: [
      ...defineBuggyChassis('cSt', [defineDifferentialOils(FRONT_CENTER_REAR)]),
      defineRcElectronics(defineNitroEngine()),
    ],
    pinnedFields: [
      ...SUSPENSION_PINS,
      'shock_oil_cst_front',
      'shock_oil_cst_rear',
      ...FRONT_CENTER_REAR.map((position) => `differential_oil_${position}`),
    ],
    middleChips: ['bouncing', 'bottoming'],
    exitChips: ['diffs_out'],
    readingGroups: defineRcReadings([
      defineField('tank_run_time', 'Run time per tank', defineNumber('min', [1, 30], 0.25)),
    ]),
  });
}

export function defineTouringCar(): ClassDefinition {
  const downstops = defineGrid(
    AXLES,
    'downstop',
    'Downstop',
    defineNumber('mm', [-3, 30], 0.2, describeSteps('More droop', 'Less droop')),
  );
  const frontDrive = defineSection('Front drive', [
    defineField('differential_type_front', 'Front differential', defineChoice(['Gear', 'Spool'])),
  ]);
  const warmers = defineGrid(AXLES, 'warmer_temperature', 'Warmer temperature', defineNumber('°F', [70, 220], 5));
  return defineRcCar({
    groups: [
      defineGroup('Suspension', [
        defineRcRideHeights(AXLES, [2, 12], 0.1),
        downstops,
        defineCamber(AXLES, [-8, 3], 0.25),
        defineRcToe(AXLES),
        defineRcRollBars(),
        defineRcSteering([0, 14]),
      ]),
      defineRcShocks(AXLES, 'cSt', defineNumber('lb/in', [6, 45], 0.5)),
      defineRcTires(AXLES, [warmers, defineTireDiameters(AXLES, [50, 72])]),
      defineGroup('Drivetrain', [defineRcGearing(), defineDifferentialOils(AXLES), frontDrive]),
      defineRcLinks(),
      defineGroup('Chassis', [
        defineCornerWeights({ unit: 'g', range: [150, 700] }),
        defineRcLayout(),
        defineRcBody([defineRcBodyOffset(), defineRcWingAngle()]),
      ]),
      defineRcElectronics(),
    ],
    pinnedFields: [...SUSPENSION_PINS, 'downstop_front', 'downstop_rear', 'additive_width_front'],
  });
}

function definePanCarSuspension(): FieldGroup[] {
  const fluid = defineNumber('cSt', [500, 300_000], 1000, THINNER_THICKER);
  const wire = defineNumber('mm', [0.3, 0.8], 0.05, describeSteps('Softer', 'Stiffer', 'Wire diameter'));
  const droop = defineNumber('mm', [0, 5], 0.1);
  return [
    defineGroup('Front end', [
      defineSection('Front suspension', [
        defineField('spring_wire_front', 'Front spring', wire),
        defineField('kingpin_fluid', 'Kingpin fluid', fluid),
        defineField('droop_front', 'Front droop', droop),
      ]),
      defineCamber(['front'], [-5, 2], 0.25),
      defineRcToe(['front']),
      defineRcSteering([0, 14]),
    ]),
    defineGroup('Rear pod', [
      defineSection('Center shock', [
        defineField('spring_rate_center', 'Center spring rate', defineNumber('lb/in', [2, 40], 0.5, SOFTER_STIFFER)),
        defineField('pod_droop', 'Pod droop', droop),
        defineField('spring_name_center', 'Center spring', defineText('Brand and color')),
      ]),
      ...defineShockOils(['center'], 'wt'),
      defineSection('Side damping', [
        defineField('side_spring_wire', 'Side springs', wire),
        defineField(
          'side_spring_preload',
          'Side spring preload',
          defineNumber('turns', [-5, 8], 1 / 4, { hint: 'Turns past just touching' }),
        ),
        defineField('damper_tube_fluid', 'Damper tube fluid', fluid),
        defineField('tweak', 'Tweak', defineChoice(['Left heavy', 'Level', 'Right heavy'])),
      ]),
    ]),
  ];
}

export function definePanCar(): ClassDefinition {
  const hardness = defineGrid(
    AXLES,
    'durometer',
    'Foam hardness',
    defineNumber('number', [15, 70], 1, describeSteps('Softer', 'Harder', 'Shore')),
  );
  const widths = defineGrid(AXLES, 'track_width', 'Track width', defineNumber('mm', [140, 240], 0.5, NARROWER_WIDER));
  return defineRcCar({
    groups: [
      defineRcTires(AXLES, [defineTireDiameters(AXLES, [35, 65]), hardness]),
      ...definePanCarSuspension(),
      defineGroup('Chassis', [
        defineRcRideHeights(FRONT_CENTER_REAR, [2, 9], 0.1),
        widths,
        defineRcLayout([defineRcTotalWeight()]),
        defineRcBody([defineRcBodyOffset()]),
      ]),
      defineGroup('Drivetrain', [
        defineRcGearing({ isDirectDrive: true }),
        defineSection('Rear axle', [defineRcDifferentialType()]),
      ]),
      defineRcElectronics(),
    ],
    pinnedFields: [
      ...HEIGHT_PINS,
      'ride_height_center',
      'additive_width_front',
      'tire_diameter_front',
      'tire_diameter_rear',
      'damper_tube_fluid',
      'rollout',
    ],
  });
}

export function defineRcDirtOvalCar(): ClassDefinition {
  const rearDiameters = ['tire_diameter_rr', 'tire_diameter_lr'];
  const stagger = defineNumber('mm', [-10, 20], 0.1, {
    hint: 'RR diameter minus LR',
    formula: defineFormula('difference', ...rearDiameters),
  });
  const rearSteer = defineNumber('°', [-8, 8], 0.5, { hint: 'Plus points the rear axle to the right' });
  const wingPosition = defineNumber('mm', [0, 120], 2, describeSteps('Forward', 'Back', 'From full forward'));
  return defineRcCar({
    groups: [
      defineGroup('Suspension', [
        defineGrid(
          CORNERS,
          'shock_collar',
          'Shock collar',
          defineNumber('mm', [0, 30], 0.5, describeSteps('Unload', 'Load', 'Gap above the collar')),
        ),
        ...defineRideHeights('mm', [3, 45], 0.5),
        defineRcRollBars(),
      ]),
      defineRcShocks(CORNERS, 'wt', defineNumber('lb/in', [1, 25], 0.25)),
      defineRcTires(CORNERS, [
        defineTireDiameters(CORNERS, [50, 125], [defineField('diameter_stagger_rear', 'Rear stagger', stagger)]),
        defineGrid(
          CORNERS,
          'wheel_spacer',
          'Wheel spacer',
          defineNumber('mm', [0, 20], 0.5, describeSteps('In', 'Out')),
        ),
        defineSection('Construction', [
          defineField('tire_construction', 'Tire construction', defineChoice(['Foam', 'Rubber'])),
        ]),
      ]),
      defineGroup('Alignment', [
        defineCamber(CORNERS, [-10, 10], 0.25),
        defineCaster([0, 40], 0.5),
        defineRcToe(['front']),
        defineGrid(REAR_CORNERS, 'toe_in_angle', 'Toe', defineNumber('°', [-8, 8], 0.5, TOE_IN)),
        defineSection('Rear axle', [defineField('rear_steer', 'Rear steer', rearSteer)]),
      ]),
      defineGroup('Chassis', [
        defineCornerWeights({ unit: 'g', range: [100, 1500], isOval: true }),
        defineRcLayout(),
        defineRcBody([defineRcWingAngle(), defineField('wing_position', 'Wing position', wingPosition)]),
      ]),
      defineGroup('Drivetrain', [
        defineRcGearing({ tireDiameter: defineFormula('mean', ...rearDiameters) }),
        defineDifferentialOils(['rear']),
        defineSection('Transmission', [defineRcDifferentialType(), defineSlipper()]),
      ]),
      defineRcLinks(),
      defineRcElectronics(),
    ],
    pinnedFields: [
      ...CORNERS.flatMap((corner) => [`shock_collar_${corner}`, `spring_rate_${corner}`]),
      'cross_percent',
    ],
    middleChips: ['no_side_bite'],
  });
}
