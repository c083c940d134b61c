import { defineCamber, NARROWER_WIDER } from '../blocks/alignment';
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
  defineRcDifferentialType,
  defineRcElectronics,
  defineRcGearing,
  defineRcTires,
  defineTireDiameters,
} from '../blocks/rcRunningGear';
import { SOFTER_STIFFER } from '../blocks/springs';
import { defineCornerWeights } from '../blocks/weights';
import { defineChoice, defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { AXLES, defineField, defineGrid, defineGroup, defineSection } from '../sections';
import type { ClassDefinition, FieldGroup } from '../types';
import { defineRcCar, FRONT_CENTER_REAR, HEIGHT_PINS, SUSPENSION_PINS } from './rcCar';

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
