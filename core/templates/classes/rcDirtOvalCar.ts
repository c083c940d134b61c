import { defineCamber, defineCaster, defineRideHeights, TOE_IN } from '../blocks/alignment';
import {
  defineRcBody,
  defineRcLayout,
  defineRcLinks,
  defineRcRollBars,
  defineRcShocks,
  defineRcToe,
  defineRcWingAngle,
} from '../blocks/rcChassis';
import {
  defineDifferentialOils,
  defineRcDifferentialType,
  defineRcElectronics,
  defineRcGearing,
  defineRcTires,
  defineSlipper,
  defineTireDiameters,
} from '../blocks/rcRunningGear';
import { defineCornerWeights } from '../blocks/weights';
import { defineChoice, defineNumber, describeSteps } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { CORNERS, defineField, defineGrid, defineGroup, defineSection, REAR_CORNERS } from '../sections';
import type { ClassDefinition } from '../types';
import { defineRcCar } from './rcCar';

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
