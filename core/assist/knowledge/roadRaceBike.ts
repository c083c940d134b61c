import { ENGINE_LEVERS } from './shared/engine';
import {
  FORK_HEIGHT,
  MOTORCYCLE_ALIASES,
  REAR_TIRE_PRESSURE,
  SHOCK_PRELOAD,
  STEERING_DAMPER,
  WHEELBASE,
} from './shared/motorcycleGeometry';
import {
  FORK_COMPRESSION,
  FORK_OIL,
  FORK_PRELOAD,
  FORK_REBOUND,
  FORK_SPRING,
  HIGH_SPEED_COMPRESSION,
  SHOCK_COMPRESSION,
  SHOCK_REBOUND,
  SHOCK_SPRING,
} from './shared/motorcycleSuspension';
import { TIRE_COMPOUND, TIRE_PRESSURE, WET_TIRES } from './shared/tires';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: 'rear? ride height, shock length, (raise|lower) rear',
    steps: [{ shock_length_rear: 1 }],
    minutes: 10,
    more: {
      change: 'Lengthen the shock',
      reason: 'The rear stands higher, which quickens the steering and resists squat.',
      sideEffect: 'Less stable under braking.',
      helps: { tight: [7, 9, 8], lazy: 9, squat: 6 },
    },
    less: {
      change: 'Shorten the shock',
      reason: 'The rear stands lower, which adds trail.',
      sideEffect: 'May run wide on the throttle.',
      helps: { headshake: 7, frontTuck: 6, unstable: 6 },
    },
  },
  {
    terms: 'engine brake',
    steps: [{ engine_brake_level: 1 }],
    minutes: 1,
    more: {
      change: 'Add engine braking',
      reason: 'The rear tire helps to slow and turn the bike.',
      sideEffect: 'The rear steps out more easily.',
      helps: { tight: [3, 0, 0], weakBrakes: 8 },
    },
    less: {
      change: 'Take out engine braking',
      reason: 'The lightly loaded rear tire keeps rolling into the corner.',
      sideEffect: 'The bike runs on more.',
      helps: { loose: [10, 0, 0], unstable: 8, hop: 10 },
    },
  },
  {
    terms: 'traction control, tc',
    steps: [{ traction_control_level: 1 }],
    minutes: 1,
    more: {
      change: 'Turn the traction control up',
      reason: 'It trims the power sooner as the tire starts to slip.',
      sideEffect: 'Slower off corners with grip.',
      helps: { noDrive: 6, loose: [0, 0, 6], wet: 7, lowGrip: 7 },
    },
    less: {
      change: 'Turn the traction control down',
      reason: 'It lets the tire use the grip that is there.',
      sideEffect: 'More wheelspin.',
      helps: { drying: 6 },
    },
  },
  {
    terms: 'wheelie control, anti wheelie',
    steps: [{ wheelie_control_level: 1 }],
    minutes: 1,
    more: {
      change: 'Turn the wheelie control up',
      reason: 'It trims the power as the front starts to rise.',
      sideEffect: 'Softer acceleration.',
      helps: { wheelie: 10 },
    },
    less: {
      change: 'Turn the wheelie control down',
      reason: 'It lets more of the power through.',
      sideEffect: 'The front rises more.',
      helps: {},
    },
  },
];

export const ROAD_RACE_BIKE: Family = {
  levers: [
    WET_TIRES,
    FORK_HEIGHT,
    addCures(SHOCK_PRELOAD, {}, { wet: 7 }),
    addCures(FORK_COMPRESSION, { drying: 7, highGrip: 7 }, { wet: 9, lowGrip: 8, rough: 9 }),
    addCures(SHOCK_COMPRESSION, { drying: 7, highGrip: 8 }, { wet: 9, lowGrip: 9, rough: 7 }),
    FORK_REBOUND,
    SHOCK_REBOUND,
    addCures(HIGH_SPEED_COMPRESSION, { bottoming: 7 }, { rough: 8 }),
    addCures(FORK_PRELOAD, {}, { wet: 7 }),
    ...LEVERS,
    STEERING_DAMPER,
    WHEELBASE,
    FORK_OIL,
    FORK_SPRING,
    SHOCK_SPRING,
    REAR_TIRE_PRESSURE,
    addCures(TIRE_PRESSURE, { tireHot: 7 }, { chatter: 9 }),
    TIRE_COMPOUND,
    ...ENGINE_LEVERS,
  ],
  aliases: { ...MOTORCYCLE_ALIASES, rubbered: { symptom: 'highGrip' } },
};
