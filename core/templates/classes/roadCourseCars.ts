import { defineCamber, defineCaster, defineRideHeights, TOE_IN, TOE_OUT } from '../blocks/alignment';
import { defineBrakes } from '../blocks/brakes';
import { defineDetails } from '../blocks/details';
import { defineAidLevel, defineEngineMap } from '../blocks/engine';
import { defineFinalDrive } from '../blocks/gearing';
import {
  defineEngineReadings,
  defineHotPressures,
  defineShockTravel,
  defineTireTemperatures,
} from '../blocks/readings';
import { defineDifferentialType } from '../blocks/rearSuspension';
import { ROAD_RACE_SESSIONS } from '../blocks/sessionLabels';
import { defineRoadDampers } from '../blocks/shocks';
import { SOFTER_STIFFER } from '../blocks/springs';
import {
  CORNER_PRESSURE_PINS,
  defineColdPressures,
  defineHotTargets,
  defineSetCompound,
  defineTireNames,
  defineTireSet,
} from '../blocks/tires';
import { CIRCUIT_TRACK_STATES } from '../blocks/trackStates';
import { defineBallast, defineCornerWeights, defineScalingState } from '../blocks/weights';
import { defineChoice, defineNumber, defineText, describeSteps, type NumberOptions, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  AXLES,
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  type SectionDefinition,
} from '../sections';
import type { ClassDefinition, TemplateField } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

interface RoadCarOptions {
  psiRange: Range;
  cornerWeightRange: Range;
  /** Purpose-built cars are measured in millimeters everywhere and have four-way dampers. */
  isPurposeBuilt: boolean;
  aeroFields: TemplateField[];
  drivetrainFields: TemplateField[];
  hasDriverAids: boolean;
}

function defineToe(isMetric: boolean): SectionDefinition {
  const defineTotalToe = (options: NumberOptions) =>
    isMetric ? defineNumber('mm', [-20, 20], 0.5, options) : defineNumber('in', [-1, 1], 1 / 32, options);
  const defineToeAngle = (toeKey: string, options: NumberOptions) =>
    defineNumber('°', [-3, 3], 0.02, { ...options, formula: defineFormula('arctangent', toeKey, 'toe_span') });
  return defineSection('Total toe', [
    defineField('toe_out_front', 'Front toe', defineTotalToe(TOE_OUT)),
    defineField('toe_in_rear', 'Rear toe', defineTotalToe(TOE_IN)),
    defineField(
      'toe_span',
      'Toe measured over',
      defineNumber('in', [10, 40], 1 / 2, { hint: 'Length of the toe plates, or rim diameter' }),
    ),
    defineField('total_toe_out_angle_front', 'Front toe angle', defineToeAngle('toe_out_front', TOE_OUT)),
    defineField('total_toe_in_angle_rear', 'Rear toe angle', defineToeAngle('toe_in_rear', TOE_IN)),
  ]);
}

function defineSpringsAndBars(): SectionDefinition[] {
  const setting = defineNumber(
    'number',
    [0, 12],
    1,
    describeSteps('Softer', 'Stiffer', 'Hole or blade: 1 is softest, 0 is disconnected'),
  );
  return [
    defineGrid(AXLES, 'sway_bar_setting', 'Anti-roll bar setting', setting),
    defineGrid(AXLES, 'sway_bar_diameter', 'Anti-roll bar diameter', defineNumber('mm', [0, 65], 1, SOFTER_STIFFER)),
    defineGrid(CORNERS, 'spring_rate', 'Spring rate', defineNumber('lb/in', [50, 4000], 25, SOFTER_STIFFER)),
    defineGrid(CORNERS, 'bump_stop_gap', 'Bump stop gap', defineNumber('mm', [0, 120], 1)),
  ];
}

function defineRearWing(): TemplateField[] {
  return [
    defineField('wing_angle_rear', 'Rear wing angle', defineNumber('°', [-10, 50], 0.5)),
    defineField('gurney_height_rear', 'Rear Gurney flap', defineNumber('mm', [0, 40], 1)),
  ];
}

function defineSplitter(): TemplateField {
  return defineField('splitter_length', 'Splitter length', defineNumber('mm', [0, 300], 5));
}

function defineRacingGearbox(): TemplateField[] {
  return [
    defineField('differential_ramps', 'Diff ramp angles', defineText('Drive and coast, such as 45/60')),
    defineField('gear_ratios', 'Gear ratios', defineText('Pairs such as 17:34')),
  ];
}

function defineRoadCar(options: RoadCarOptions): ClassDefinition {
  const { psiRange, isPurposeBuilt } = options;
  const rideHeights = isPurposeBuilt
    ? defineRideHeights('mm', [5, 250], 1, { isOval: false })
    : defineRideHeights('in', [1, 32], 1 / 16, { isOval: false });
  const driverAids = defineSection('Driver aids', [
    defineAidLevel('abs_level', 'ABS'),
    defineAidLevel('traction_control_level', 'Traction control'),
    defineEngineMap(),
  ]);
  const drivetrain = defineSection('Drivetrain', [
    defineFinalDrive(),
    defineDifferentialType(),
    defineField('differential_preload', 'Diff preload', defineNumber('lb-ft', [0, 400], 5)),
    ...options.drivetrainFields,
  ]);
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, psiRange, 0.5),
        defineHotTargets(psiRange),
        defineTireSet([defineSetCompound()]),
        defineTireNames(AXLES, 'Size and wheel width'),
      ]),
      defineGroup('Bars and springs', defineSpringsAndBars()),
      defineRoadDampers({ hasHighSpeed: isPurposeBuilt }),
      defineGroup('Alignment', [
        defineCamber(CORNERS, [-8, 3], 0.1),
        defineToe(isPurposeBuilt),
        defineCaster([-2, 18], 0.1),
      ]),
      defineGroup('Heights and aero', [...rideHeights, defineSection('Aero', options.aeroFields)]),
      defineGroup('Weights', [
        defineCornerWeights({ range: options.cornerWeightRange }),
        defineBallast(500, 5),
        defineScalingState(40),
      ]),
      defineGroup('Brakes and drive', [defineBrakes(), drivetrain, ...(options.hasDriverAids ? [driverAids] : [])]),
      defineDetails(),
    ],
    readingGroups: [
      defineGroup('Tires', [defineHotPressures(CORNERS, 75), defineTireTemperatures()]),
      defineGroup('Travel', [defineShockTravel()]),
      defineEngineReadings(['water', 'oil']),
    ],
    handlingChips: defineHandlingChips(
      {
        entry: ['unstable', 'front_lockup'],
        middle: ['fast_corner_tight', 'fast_corner_loose', 'bottoming'],
        exit: ['no_drive'],
      },
      { loose: 'Loose (oversteer)', tight: 'Tight (understeer)', no_drive: 'Wheelspin' },
    ),
    trackStates: defineTrackStates(CIRCUIT_TRACK_STATES),
    sessionLabels: ROAD_RACE_SESSIONS,
    defaultPinnedFields: [
      ...CORNER_PRESSURE_PINS,
      'sway_bar_setting_front',
      'sway_bar_setting_rear',
      ...CORNERS.map((corner) => `shock_rebound_${corner}`),
      ...(isPurposeBuilt ? ['wing_angle_rear', 'brake_bias_percent'] : []),
    ],
  };
}

export function defineProductionCar(): ClassDefinition {
  return defineRoadCar({
    psiRange: [10, 65],
    cornerWeightRange: [150, 1800],
    isPurposeBuilt: false,
    aeroFields: [...defineRearWing(), defineSplitter()],
    drivetrainFields: [defineField('drive_layout', 'Driven wheels', defineChoice(['FWD', 'AWD', 'RWD']))],
    hasDriverAids: true,
  });
}

export function defineGtCar(): ClassDefinition {
  return defineRoadCar({
    psiRange: [10, 50],
    cornerWeightRange: [200, 1600],
    isPurposeBuilt: true,
    aeroFields: [...defineRearWing(), defineSplitter()],
    drivetrainFields: defineRacingGearbox(),
    hasDriverAids: true,
  });
}

export function defineFormulaCar(): ClassDefinition {
  return defineRoadCar({
    psiRange: [6, 40],
    cornerWeightRange: [75, 800],
    isPurposeBuilt: true,
    aeroFields: [
      defineField('wing_angle_front', 'Front wing angle', defineNumber('°', [-10, 50], 0.5)),
      defineField('gurney_height_front', 'Front Gurney flap', defineNumber('mm', [0, 40], 1)),
      ...defineRearWing(),
      defineField('radiator_tape', 'Radiator blanking', defineNumber('%', [0, 100], 5)),
    ],
    drivetrainFields: defineRacingGearbox(),
    hasDriverAids: false,
  });
}
