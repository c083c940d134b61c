import { defineCamber, defineCaster, defineOvalToe, defineRideHeights, defineWheelbases } from '../blocks/alignment';
import { defineBrakes } from '../blocks/brakes';
import { defineDetails } from '../blocks/details';
import { defineStockCarEngine } from '../blocks/engine';
import { defineAxleGearing, defineQuickChange } from '../blocks/gearing';
import { defineDirtTrackReadings, defineOvalCarReadings } from '../blocks/readings';
import {
  defineFourLink,
  defineLeftRearDrop,
  defineLiftArm,
  definePanhardBar,
  definePullBar,
  defineRearAxle,
  defineRearSuspensionType,
  defineThirdLinkAngle,
  defineTrailingArms,
} from '../blocks/rearSuspension';
import { DIRT_OVAL_SESSIONS } from '../blocks/sessionLabels';
import { defineOvalShocks } from '../blocks/shocks';
import {
  defineAdjusterTurns,
  defineBumpStops,
  defineLeafSprings,
  defineSmasherLoads,
  defineSpringRates,
  defineSpringRubbers,
  defineStackedSprings,
} from '../blocks/springs';
import {
  defineCircumferences,
  defineColdPressures,
  defineCompounds,
  defineTireNames,
  defineTreadWork,
  defineWheelOffsets,
  OVAL_TIRE_PINS,
} from '../blocks/tires';
import { DIRT_TRACK_STATES } from '../blocks/trackStates';
import { defineBallast, defineCornerWeights, defineScalingState } from '../blocks/weights';
import { defineChoice, defineNumber } from '../fieldSpecs';
import { CORNERS, defineField, defineGrid, defineGroup, FRONT_CORNERS, type SectionDefinition } from '../sections';
import type { ClassDefinition } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

const CIRCUMFERENCE_RANGE = [68, 102] as const;
const J_BAR_PINS = ['panhard_frame_height', 'panhard_axle_height'];
const FOUR_LINK_PINS = ['upper_link_hole_lr', 'upper_link_hole_rr', 'lower_link_hole_lr', 'lower_link_hole_rr'];

interface DirtCarOptions {
  maxPsi: number;
  extraSprings: SectionDefinition[];
  rearSuspension: SectionDefinition[];
  gearing: SectionDefinition;
  pinnedFields: string[];
}

function defineDirtCar({
  maxPsi,
  extraSprings,
  rearSuspension,
  gearing,
  pinnedFields,
}: DirtCarOptions): ClassDefinition {
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [3, maxPsi], 0.5),
        defineCircumferences(CIRCUMFERENCE_RANGE, 1 / 4, 12),
        ...defineWheelOffsets(),
        defineCompounds(CORNERS),
        defineTreadWork(),
        defineTireNames(CORNERS),
      ]),
      defineGroup('Springs', [
        defineSpringRates([25, 2000], 25),
        defineAdjusterTurns('Jack turns', 30),
        ...extraSprings,
      ]),
      defineOvalShocks([
        defineGrid(CORNERS, 'shock_length', 'Shock center to center', defineNumber('in', [8, 32], 1 / 16)),
      ]),
      defineGroup('Rear end', rearSuspension),
      defineGroup('Weights', [
        defineCornerWeights({ range: [200, 1600], isOval: true }),
        defineBallast(800, 5),
        defineScalingState(40),
      ]),
      defineGroup('Heights', defineRideHeights('in', [0.5, 20], 1 / 8)),
      defineGroup('Alignment', [
        defineCamber(FRONT_CORNERS, [-12, 12], 0.25),
        defineCaster([-5, 15], 0.25),
        defineOvalToe([-1, 2], 1 / 16),
        defineWheelbases([96, 122]),
      ]),
      defineGroup('Gear and brakes', [
        gearing,
        defineBrakes([defineField('brake_shutoff_rf', 'RF brake', defineChoice(['Working', 'Shut off']))]),
        defineStockCarEngine(),
      ]),
      defineDetails(),
    ],
    readingGroups: [...defineOvalCarReadings(maxPsi + 15, CIRCUMFERENCE_RANGE), defineDirtTrackReadings()],
    handlingChips: defineHandlingChips({
      entry: ['unstable'],
      middle: ['no_side_bite', 'bouncing'],
      exit: ['no_drive'],
    }),
    trackStates: defineTrackStates(DIRT_TRACK_STATES),
    sessionLabels: DIRT_OVAL_SESSIONS,
    defaultPinnedFields: [...OVAL_TIRE_PINS, 'adjuster_turns_lr', 'adjuster_turns_rr', ...pinnedFields],
  };
}

export function defineDirtModified(): ClassDefinition {
  return defineDirtCar({
    maxPsi: 35,
    extraSprings: [defineSpringRubbers(), ...defineBumpStops(FRONT_CORNERS), ...defineSmasherLoads()],
    rearSuspension: [
      ...defineFourLink(),
      definePanhardBar('J-bar', [12, 44]),
      definePullBar(),
      defineLiftArm(),
      defineRearAxle([defineLeftRearDrop()]),
    ],
    gearing: defineQuickChange(),
    pinnedFields: [...FOUR_LINK_PINS, ...J_BAR_PINS],
  });
}

export function defineSportMod(): ClassDefinition {
  return defineDirtCar({
    maxPsi: 35,
    extraSprings: [defineSpringRubbers()],
    rearSuspension: [
      ...defineTrailingArms(),
      definePanhardBar('J-bar', [12, 44]),
      defineRearAxle([defineRearSuspensionType(['2-link', '3-link']), defineThirdLinkAngle(), defineLeftRearDrop()]),
    ],
    gearing: defineAxleGearing(),
    pinnedFields: ['trailing_arm_hole_lr', 'trailing_arm_hole_rr', ...J_BAR_PINS],
  });
}

export function defineDirtLateModel(): ClassDefinition {
  return defineDirtCar({
    maxPsi: 30,
    extraSprings: [
      ...defineStackedSprings(['rf', 'lr']),
      defineSpringRubbers(),
      ...defineBumpStops(CORNERS),
      ...defineSmasherLoads(),
    ],
    rearSuspension: [
      ...defineFourLink(),
      definePanhardBar('J-bar', [12, 30]),
      defineLiftArm(),
      defineRearAxle([defineLeftRearDrop()]),
    ],
    gearing: defineQuickChange(),
    pinnedFields: [...FOUR_LINK_PINS, ...J_BAR_PINS],
  });
}

export function defineDirtStockCar(): ClassDefinition {
  return defineDirtCar({
    maxPsi: 50,
    extraSprings: [defineSpringRubbers()],
    rearSuspension: [
      defineRearAxle([defineRearSuspensionType(['Factory 4-link', 'Leaf springs'])]),
      ...defineLeafSprings(),
    ],
    gearing: defineAxleGearing(),
    pinnedFields: ['spring_rate_lr', 'spring_rate_rr', 'wheel_spacer_lr', 'wheel_spacer_rr'],
  });
}
