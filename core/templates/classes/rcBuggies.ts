import { defineCamber } from '../blocks/alignment';
import {
  defineRcBody,
  defineRcLayout,
  defineRcLinks,
  defineRcRideHeights,
  defineRcRollBars,
  defineRcShocks,
  defineRcSteering,
  defineRcToe,
  defineRcTotalWeight,
  defineRcWingAngle,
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
import { defineNumber } from '../fieldSpecs';
import { AXLES, defineField, defineGroup, defineSection, type Position, type SectionDefinition } from '../sections';
import type { ClassDefinition, FieldGroup } from '../types';
import { defineRcCar, FRONT_CENTER_REAR, SUSPENSION_PINS } from './rcCar';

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
