import {
  defineCamber,
  defineCaster,
  defineOvalToe,
  defineRideHeights,
  defineWheelbases,
  LOWER_HIGHER,
} from '../blocks/alignment';
import { defineBrakes } from '../blocks/brakes';
import { defineDetails } from '../blocks/details';
import { defineMainJet, defineStockCarEngine } from '../blocks/engine';
import { defineAxleGearing, defineQuickChange, defineSprockets } from '../blocks/gearing';
import { defineOvalCarReadings } from '../blocks/readings';
import {
  defineDifferentialType,
  definePanhardBar,
  defineRearAxle,
  defineThirdLinkAngle,
  defineTrailingArms,
} from '../blocks/rearSuspension';
import { CLUB_OVAL_SESSIONS, PAVEMENT_OVAL_SESSIONS } from '../blocks/sessionLabels';
import { defineOvalShocks } from '../blocks/shocks';
import {
  defineAdjusterTurns,
  defineBumpStops,
  defineLeafSprings,
  defineSpringRates,
  defineSpringRubbers,
  SOFTER_STIFFER,
} from '../blocks/springs';
import {
  CORNER_PRESSURE_PINS,
  defineCircumferences,
  defineColdPressures,
  defineCompounds,
  defineRearWheelSpacing,
  defineTireNames,
  defineWheelOffsets,
  OVAL_TIRE_PINS,
} from '../blocks/tires';
import { PAVED_OVAL_TRACK_STATES } from '../blocks/trackStates';
import { defineBallast, defineCornerWeights, defineScalingState } from '../blocks/weights';
import { defineChoice, defineNumber, defineText } from '../fieldSpecs';
import {
  AXLES,
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  FRONT_CORNERS,
  type SectionDefinition,
} from '../sections';
import type { ClassDefinition } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

const ADJUSTER_PINS = CORNERS.map((corner) => `adjuster_turns_${corner}`);
const PAVEMENT_CHIP_LABELS = { no_side_bite: 'No side grip' };

function defineSwayBar(): SectionDefinition {
  return defineSection('Sway bar', [
    defineField(
      'sway_bar_diameter_front',
      'Sway bar diameter',
      defineNumber('in', [0.375, 3], 1 / 16, { ...SOFTER_STIFFER, acceptsThousandths: true }),
    ),
    defineField(
      'sway_bar_preload',
      'Sway bar preload',
      defineNumber('turns', [-10, 15], 1 / 4, { hint: 'Turns past neutral' }),
    ),
  ]);
}

function defineBodywork(): SectionDefinition {
  return defineSection('Body', [
    defineField('spoiler_angle', 'Spoiler angle', defineNumber('°', [0, 90], 1)),
    defineField('grille_tape', 'Grille tape', defineNumber('%', [0, 100], 5)),
  ]);
}

function defineFullSizeCar(extraRearSections: SectionDefinition[]): ClassDefinition {
  const circumferenceRange = [70, 98] as const;
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [4, 65], 0.5),
        defineCircumferences(circumferenceRange, 1 / 8, 9),
        ...defineWheelOffsets(),
        defineCompounds(CORNERS),
        defineTireNames(CORNERS),
      ]),
      defineGroup('Springs', [
        defineSpringRates([50, 3000], 25),
        defineAdjusterTurns('Jack turns', 30),
        defineSwayBar(),
        defineSpringRubbers(),
        ...defineBumpStops(FRONT_CORNERS),
      ]),
      defineOvalShocks(),
      defineGroup('Rear end', [
        definePanhardBar('Panhard', [15, 52]),
        ...defineTrailingArms(),
        defineRearAxle([defineThirdLinkAngle(), defineDifferentialType()]),
        ...extraRearSections,
      ]),
      defineGroup('Weights', [
        defineCornerWeights({ range: [200, 1600], isOval: true }),
        defineBallast(1000, 5),
        defineScalingState(32),
      ]),
      defineGroup('Heights and body', [...defineRideHeights('in', [0.5, 12], 1 / 16), defineBodywork()]),
      defineGroup('Alignment', [
        defineCamber(CORNERS, [-12, 12], 0.25),
        defineCaster([-5, 15], 0.25),
        defineOvalToe([-1, 1], 1 / 32),
        defineWheelbases([96, 120]),
      ]),
      defineGroup('Gear and brakes', [defineQuickChange(), defineBrakes(), defineStockCarEngine()]),
      defineDetails(),
    ],
    readingGroups: defineOvalCarReadings(80, circumferenceRange),
    handlingChips: defineHandlingChips(
      { entry: ['unstable'], middle: ['no_side_bite', 'bouncing'], exit: ['no_drive'] },
      PAVEMENT_CHIP_LABELS,
    ),
    trackStates: defineTrackStates(PAVED_OVAL_TRACK_STATES),
    sessionLabels: PAVEMENT_OVAL_SESSIONS,
    defaultPinnedFields: [
      ...OVAL_TIRE_PINS,
      ...ADJUSTER_PINS,
      'sway_bar_preload',
      'panhard_frame_height',
      'panhard_axle_height',
    ],
  };
}

export function definePavementStockCar(): ClassDefinition {
  return defineFullSizeCar(defineLeafSprings());
}

export function definePavementModified(): ClassDefinition {
  return defineFullSizeCar([]);
}

export function defineLegendsCar(): ClassDefinition {
  const circumferenceRange = [62, 80] as const;
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [5, 55], 0.5),
        defineCircumferences(circumferenceRange, 1 / 8, 5),
        defineGrid(CORNERS, 'tire_cut', 'Tire cut', defineText('Profile and depth')),
        defineTireNames(CORNERS),
      ]),
      defineGroup('Springs', [defineSpringRates([60, 500], 5), defineAdjusterTurns('Collar turns', 30)]),
      defineOvalShocks(),
      defineGroup('Weights', [
        defineCornerWeights({ range: [120, 600], isOval: true }),
        defineBallast(300, 5),
        defineScalingState(10),
      ]),
      defineGroup('Heights', defineRideHeights('in', [2, 8], 1 / 16)),
      defineGroup('Alignment', [
        defineCamber(FRONT_CORNERS, [-12, 12], 0.25),
        defineCaster([-5, 15], 0.25),
        defineOvalToe([-1, 1], 1 / 32),
        defineWheelbases([69, 77]),
      ]),
      defineGroup('Rear end', [definePanhardBar('Panhard', [12, 34]), defineRearAxle([])]),
      defineGroup('Gear and brakes', [defineAxleGearing(), defineBrakes()]),
      defineDetails(),
    ],
    readingGroups: defineOvalCarReadings(65, circumferenceRange, ['oil', 'water', 'head']),
    handlingChips: defineHandlingChips(
      { entry: ['unstable'], middle: ['no_side_bite'], exit: ['no_drive'] },
      PAVEMENT_CHIP_LABELS,
    ),
    trackStates: defineTrackStates(PAVED_OVAL_TRACK_STATES),
    sessionLabels: PAVEMENT_OVAL_SESSIONS,
    defaultPinnedFields: [
      ...CORNER_PRESSURE_PINS,
      ...ADJUSTER_PINS,
      'spring_rate_lr',
      'spring_rate_rr',
      'cross_percent',
    ],
  };
}

export function defineQuarterMidget(): ClassDefinition {
  const circumferenceRange = [26, 40] as const;
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [2, 30], 0.5),
        defineCircumferences(circumferenceRange, 1 / 8, 7),
        defineRearWheelSpacing([0, 16], 1 / 8),
        defineCompounds(CORNERS),
        defineTireNames(CORNERS),
      ]),
      defineGroup('Springs', [defineSpringRates([30, 300], 5), defineAdjusterTurns('Collar turns', 30)]),
      defineOvalShocks(),
      defineGroup('Weights', [
        defineCornerWeights({ range: [10, 200], step: 0.1, isOval: true }),
        defineBallast(120, 1),
        defineScalingState(2),
      ]),
      defineGroup('Heights', [
        ...defineRideHeights('in', [0.125, 4], 1 / 16),
        defineGrid(AXLES, 'panhard_height', 'Panhard height', defineNumber('in', [0, 10], 1 / 8, LOWER_HIGHER)),
      ]),
      defineGroup('Alignment', [
        defineCamber(FRONT_CORNERS, [-10, 10], 0.25),
        defineCaster([-5, 15], 0.25),
        defineOvalToe([-1, 1], 1 / 32),
        defineWheelbases([40, 58]),
      ]),
      defineGroup('Gear and engine', [
        defineSprockets({
          labels: ['Engine gear', 'Axle gear'],
          frontRange: [15, 50],
          rearRange: [15, 50],
          hasInternalRatio: true,
          extraFields: [defineField('hub_lock_lr', 'LR hub', defineChoice(['Free', 'Ratchet', 'Locked']))],
        }),
        defineSection('Engine', [
          defineMainJet(),
          defineField('restrictor_plate', 'Restrictor plate', defineText('Color or size')),
        ]),
      ]),
      defineDetails({
        extraFields: [defineField('track_surface', 'Surface', defineChoice(['Asphalt', 'Concrete', 'Dirt']))],
      }),
    ],
    readingGroups: defineOvalCarReadings(40, circumferenceRange, ['head']),
    handlingChips: defineHandlingChips(
      { entry: [], middle: ['no_side_bite', 'bicycling'], exit: ['no_drive'] },
      PAVEMENT_CHIP_LABELS,
    ),
    trackStates: defineTrackStates([...PAVED_OVAL_TRACK_STATES, 'tacky', 'slick']),
    sessionLabels: CLUB_OVAL_SESSIONS,
    defaultPinnedFields: [...OVAL_TIRE_PINS, 'wheel_spacing_lr', 'wheel_spacing_rr', ...ADJUSTER_PINS],
  };
}
