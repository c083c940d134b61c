import { defineDetails } from '../blocks/details';
import { defineAidLevel, defineEngineMap, definePremix, defineSlideCarburetor } from '../blocks/engine';
import { defineSprockets, SPROCKET_PINS } from '../blocks/gearing';
import { defineFork, defineRearShock, defineSag, defineSteeringGeometry } from '../blocks/motorcycleSuspension';
import { defineEngineReadings, defineHotPressures } from '../blocks/readings';
import { FLAT_TRACK_SESSIONS, MOTOCROSS_SESSIONS, ROAD_RACE_SESSIONS } from '../blocks/sessionLabels';
import {
  defineColdPressures,
  defineCompounds,
  defineHotTargets,
  defineTireNames,
  defineTireSet,
} from '../blocks/tires';
import { CIRCUIT_TRACK_STATES, FLAT_TRACK_STATES, MOTOCROSS_TRACK_STATES } from '../blocks/trackStates';
import { defineChoice, defineNumber, defineText } from '../fieldSpecs';
import { AXLES, defineField, defineGrid, defineGroup, defineSection, type SectionDefinition } from '../sections';
import type { ClassDefinition, FieldGroup } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

const MOTORCYCLE_PINS = [
  'cold_pressure_front',
  'cold_pressure_rear',
  'fork_compression_clicks_out',
  'fork_rebound_clicks_out',
  'shock_compression_clicks_out',
  'shock_rebound_clicks_out',
];

function defineDrivetrain(engineSections: SectionDefinition[]): FieldGroup {
  const chainLinks = defineField('chain_links', 'Chain links', defineNumber('number', [70, 150], 2));
  return defineGroup('Gear and engine', [
    defineSprockets({
      labels: ['Front sprocket', 'Rear sprocket'],
      frontRange: [9, 26],
      rearRange: [25, 75],
      extraFields: [chainLinks],
    }),
    ...engineSections,
  ]);
}

function defineDirtBikeEngine(): SectionDefinition[] {
  return [defineSection('Engine', [defineEngineMap(), definePremix()]), defineSlideCarburetor()];
}

function defineMotorcycleReadings(extraTireSections: SectionDefinition[] = []): FieldGroup[] {
  return [
    defineGroup('Tires', [defineHotPressures(AXLES, 55), ...extraTireSections]),
    defineGroup('Travel', [defineGrid(AXLES, 'travel_remaining', 'Travel remaining', defineNumber('mm', [0, 200], 1))]),
    defineEngineReadings(['water']),
  ];
}

export function defineRoadRaceBike(): ClassDefinition {
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(AXLES, [10, 50], 0.5),
        defineGrid(AXLES, 'warmer_pressure', 'Pressure off warmers', defineNumber('psi', [10, 50], 0.5)),
        defineHotTargets([10, 50]),
        defineGrid(AXLES, 'warmer_temperature', 'Warmer temperature', defineNumber('°F', [80, 250], 5)),
        defineCompounds(AXLES),
        defineTireSet(),
        defineTireNames(AXLES),
      ]),
      defineFork([3, 16]),
      defineRearShock([30, 250]),
      defineSag(80),
      defineSteeringGeometry(),
      defineDrivetrain([
        defineSection('Electronics', [
          defineAidLevel('traction_control_level', 'Traction control'),
          defineAidLevel('engine_brake_level', 'Engine braking'),
          defineAidLevel('wheelie_control_level', 'Wheelie control'),
          defineAidLevel('power_level', 'Power level'),
          defineEngineMap(),
        ]),
      ]),
      defineDetails({ driverLabel: 'Rider' }),
    ],
    readingGroups: defineMotorcycleReadings([
      defineGrid(AXLES, 'tire_temperature', 'Tire temperature', defineNumber('°F', [32, 350], 1)),
      defineGrid(
        AXLES,
        'tire_wear',
        'Tire wear',
        defineChoice(['Clean', 'Graining', 'Cold tear', 'Hot tear', 'Worn out']),
      ),
    ]),
    handlingChips: defineHandlingChips(
      {
        entry: ['unstable', 'chatter', 'bottoming'],
        middle: ['chatter', 'front_tuck', 'packing', 'wallow'],
        exit: ['no_drive', 'headshake', 'wheelie'],
      },
      { loose: 'Loose rear', tight: 'Runs wide', front_tuck: 'Front tucks', no_drive: 'Spins up' },
    ),
    trackStates: defineTrackStates(CIRCUIT_TRACK_STATES),
    sessionLabels: ROAD_RACE_SESSIONS,
    defaultPinnedFields: [
      ...MOTORCYCLE_PINS,
      'fork_preload',
      'fork_tube_showing',
      'shock_high_speed_turns_out',
      'shock_preload',
      ...SPROCKET_PINS,
    ],
  };
}

export function defineMotocrossBike(): ClassDefinition {
  const airPressure = defineNumber('psi', [0, 300], 1, { hint: 'Air forks only' });
  return {
    version: 1,
    groups: [
      defineFork(
        [1.5, 8],
        [
          defineField('fork_air_pressure', 'Fork air pressure', airPressure),
          defineField('fork_outer_air_pressure', 'Outer air chamber', airPressure),
          defineField('fork_balance_air_pressure', 'Balance air chamber', airPressure),
        ],
      ),
      defineRearShock([15, 120]),
      defineSag(160),
      defineGroup('Tires', [
        defineColdPressures(AXLES, [4, 28], 0.5),
        defineGrid(AXLES, 'tire_terrain', 'Tread type', defineChoice(['Sand or mud', 'Soft', 'Intermediate', 'Hard'])),
        defineGrid(
          AXLES,
          'tire_inflation',
          'Tube or mousse',
          defineChoice(['Tube', 'Heavy-duty tube', 'Tubeless', 'Mousse']),
        ),
        defineTireNames(AXLES),
      ]),
      defineSteeringGeometry([
        defineField('holeshot_device_height', 'Holeshot device', defineNumber('mm', [30, 220], 5)),
      ]),
      defineDrivetrain(defineDirtBikeEngine()),
      defineDetails({ driverLabel: 'Rider' }),
    ],
    readingGroups: defineMotorcycleReadings(),
    handlingChips: defineHandlingChips(
      {
        entry: ['headshake', 'dive', 'harsh', 'kicking'],
        middle: ['front_tuck', 'wallow', 'bottoming'],
        exit: ['no_drive', 'packing', 'kicking'],
      },
      { loose: 'Loose rear', tight: 'Front pushes', front_tuck: 'Knifes', dive: 'Dives' },
    ),
    trackStates: defineTrackStates(MOTOCROSS_TRACK_STATES),
    sessionLabels: MOTOCROSS_SESSIONS,
    defaultPinnedFields: [...MOTORCYCLE_PINS, 'shock_high_speed_turns_out', 'shock_preload', 'rider_sag_rear'],
  };
}

export function defineFlatTrackBike(): ClassDefinition {
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(AXLES, [4, 40], 0.5),
        defineCompounds(AXLES),
        defineGrid(AXLES, 'tire_cut', 'Tire cut', defineText('Uncut, or the pattern')),
        defineTireNames(AXLES),
      ]),
      defineDrivetrain(defineDirtBikeEngine()),
      defineFork([2, 14]),
      defineRearShock([10, 200]),
      defineSag(140),
      defineSteeringGeometry([
        defineField('wheel_weight_rear', 'Rear wheel weight', defineNumber('lb', [10, 70], 0.5)),
      ]),
      defineDetails({
        driverLabel: 'Rider',
        extraFields: [defineField('course_type', 'Course', defineChoice(['Short track', 'TT', 'Half-mile', 'Mile']))],
      }),
    ],
    readingGroups: defineMotorcycleReadings(),
    handlingChips: defineHandlingChips(
      { entry: ['chatter'], middle: ['front_tuck', 'harsh'], exit: ['no_drive', 'headshake', 'wheelie'] },
      { loose: 'Loose rear', tight: 'Front pushes', front_tuck: 'Front tucks', no_drive: 'Spins up' },
    ),
    trackStates: defineTrackStates(FLAT_TRACK_STATES),
    sessionLabels: FLAT_TRACK_SESSIONS,
    defaultPinnedFields: [...MOTORCYCLE_PINS, ...SPROCKET_PINS, 'fork_tube_showing', 'wheelbase'],
  };
}
