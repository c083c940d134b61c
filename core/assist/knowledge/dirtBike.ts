import { stepBothAxles } from './fieldSteps';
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
import { TIRE_COMPOUND, TIRE_PRESSURE } from './shared/tires';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  addCures(FORK_HEIGHT, {}, { sand: 7 }),
  addCures(SHOCK_PRELOAD, { mud: 7 }, { sand: 5 }),
  addCures(FORK_COMPRESSION, { frontTuck: 9, sand: 10, mud: 10, highGrip: 6 }, { hardpack: 10, lowGrip: 6, rough: 7 }),
  addCures(SHOCK_COMPRESSION, { sand: 9, mud: 9, highGrip: 7 }, { hardpack: 9, lowGrip: 8 }),
  addCures(FORK_REBOUND, { sand: 7 }, { hardpack: 5 }),
  addCures(SHOCK_REBOUND, { sand: 8 }, { hardpack: 5 }),
  addCures(HIGH_SPEED_COMPRESSION, {}, { rough: 7 }),
  {
    terms: 'front (tire|air)? pressure',
    steps: [{ cold_pressure_front: 1 }],
    minutes: 1,
    more: {
      change: 'Add air to the front tire',
      reason: 'A firmer carcass protects the rim and rolls over less.',
      sideEffect: 'A smaller contact patch.',
      helps: {},
    },
    less: {
      change: 'Take air out of the front tire',
      reason: 'More of the tread reaches the ground at lean.',
      sideEffect: 'A greater risk of pinching the tube.',
      helps: { tight: [4, 5, 0] },
    },
  },
  {
    terms: '(hard|soft) terrain tire, paddle, scoop',
    steps: [stepBothAxles('tire_terrain', 1)],
    minutes: 30,
    more: {
      change: 'Fit tires for harder ground',
      reason: 'Low, close knobs put more rubber on a hard surface.',
      sideEffect: 'They clog in soft ground.',
      helps: { hardpack: 7 },
    },
    less: {
      change: 'Fit tires for softer ground',
      reason: 'Tall, open knobs dig in and clean themselves.',
      sideEffect: 'They squirm on hard ground.',
      helps: { sand: 7, mud: 9 },
    },
  },
  { ...FORK_OIL, steps: [{ fork_oil_volume: 2 }, { fork_air_gap: -2 }] },
  FORK_PRELOAD,
  STEERING_DAMPER,
  FORK_SPRING,
  SHOCK_SPRING,
  addCures(TIRE_PRESSURE, { highGrip: 6 }, { chatter: 9, mud: 7, lowGrip: 10 }),
  TIRE_COMPOUND,
  ...ENGINE_LEVERS,
];

export const MOTOCROSS_BIKE: Family = {
  levers: [...LEVERS, WHEELBASE, addCures(REAR_TIRE_PRESSURE, {}, { noDrive: 6 })],
  aliases: {
    ...MOTORCYCLE_ALIASES,
    wet: { symptom: 'mud' },
    drying: { symptom: 'hardpack' },
    chatter: { symptom: 'harsh' },
  },
};

export const FLAT_TRACK_BIKE: Family = {
  levers: [
    addCures(REAR_TIRE_PRESSURE, {}, { noDrive: 10, loose: [5, 10, 10] }),
    addCures(WHEELBASE, { highGrip: 6 }, { noDrive: 9, loose: [0, 0, 8], lowGrip: 8 }),
    ...LEVERS,
  ],
  aliases: {
    ...MOTORCYCLE_ALIASES,
    wet: { symptom: 'highGrip' },
    rubbered: { symptom: 'highGrip' },
    drying: { symptom: 'lowGrip' },
  },
};
