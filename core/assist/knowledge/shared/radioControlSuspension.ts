import { addCures } from '../addCures';
import { SOURCES } from '../sources';
import type { Lever } from '../types';
import { FRONT_TOE, RIDE_HEIGHT } from './chassis';
import {
  BOTH_BARS,
  FRONT_BAR,
  FRONT_CAMBER,
  FRONT_SPRINGS,
  REAR_BAR,
  REAR_CAMBER,
  REAR_SPRINGS,
  REAR_TOE,
  REAR_WING,
} from './independentSuspension';
import { CAMBER, TIRE_COMPOUND } from './tires';

const BENCH_MINUTES = 4;

const FULL_SIZE_LEVERS = [
  addCures(FRONT_SPRINGS, { loose: [9, 7, 0], edgy: 9, tractionRoll: 5 }, { tight: [10, 8, 0] }),
  addCures(REAR_TOE, { loose: [6, 6, 10], noDrive: 10, lowGrip: 8 }, { tight: [0, 4, 7] }),
  addCures(FRONT_BAR, { loose: [8, 7, 0], edgy: 7, tractionRoll: 7 }, { tight: [7, 9, 5] }),
  addCures(REAR_BAR, {}, { loose: [5, 10, 8], noDrive: 7 }),
  addCures(RIDE_HEIGHT, { bottoming: 8, bouncing: 8 }, { highGrip: 9 }),
  addCures(TIRE_COMPOUND, {}, { lowGrip: 8, noSideBite: 9 }),
  // Racers disagree on whether less toe-out calms an RC car.
  addCures(FRONT_TOE, {}, { edgy: 0, wandering: 0 }),
  REAR_SPRINGS,
  FRONT_CAMBER,
  REAR_CAMBER,
  BOTH_BARS,
  REAR_WING,
  CAMBER,
];

/** Levers of the RC cars that turn both ways. */
export const RC_SUSPENSION_LEVERS: Lever[] = [
  ...FULL_SIZE_LEVERS.map((lever) => ({ ...lever, minutes: BENCH_MINUTES })),
  {
    terms: 'rear? droop, rear downstop',
    steps: [{ downstop_rear: -2 }, { shock_length_rear: 2 }, { pod_droop: 3 }],
    minutes: 4,
    more: {
      change: 'Add rear droop',
      reason: 'More weight moves onto the front tires off power.',
      sideEffect: 'Less stable under braking.',
      helps: { tight: [7, 0, 0], rough: 5 },
    },
    less: {
      change: 'Take out rear droop',
      reason: 'Less weight leaves the rear tires off power.',
      sideEffect: 'Worse over bumps.',
      helps: { loose: [7, 0, 0], unstable: 7 },
    },
  },
  {
    terms: 'front droop',
    steps: [{ downstop_front: -2 }, { shock_length_front: 2 }, { droop_front: 2 }],
    minutes: 4,
    more: {
      change: 'Add front droop',
      reason: 'More weight moves onto the rear tires on power.',
      sideEffect: 'Less on-power steering.',
      helps: { loose: [0, 0, 6], noDrive: 6 },
    },
    less: {
      change: 'Take out front droop',
      reason: 'The nose rises less on power and keeps steering.',
      sideEffect: 'Worse over bumps.',
      helps: { tight: [0, 0, 9], wheelie: 5 },
    },
  },
  {
    terms: 'rear? shock (position|angle), (stand|lay) ~ shock',
    steps: [{ shock_tower_hole_rear: 1 }],
    minutes: 3,
    source: SOURCES.serpentBook,
    more: {
      change: 'Stand the rear shocks up a hole',
      reason: 'The rear reacts sooner and rotates more.',
      sideEffect: 'Less side grip.',
      helps: { lazy: 5 },
    },
    less: {
      change: 'Lay the rear shocks down a hole',
      reason: 'The rear starts its roll more softly and holds on for longer.',
      sideEffect: 'Less direct.',
      helps: { loose: [0, 6, 0], noSideBite: 6 },
    },
  },
  {
    terms: 'caster',
    steps: [{ caster_front: 4 }],
    minutes: 8,
    more: {
      change: 'Add caster',
      reason: 'The front wheels center harder and lean into the corner.',
      sideEffect: 'Makers disagree on which phase gains steering: test it.',
      helps: { wandering: 7 },
    },
    less: {
      change: 'Take out caster',
      reason: 'The front wheels answer sooner around neutral.',
      sideEffect: 'Makers disagree on which phase gains steering: test it.',
      helps: { lazy: 4 },
    },
  },
  {
    terms: 'front (diff|differential) (oil|fluid)?',
    steps: [{ differential_oil_front: 2 }],
    minutes: 20,
    disabledBy: { differential_type_front: ['Spool'] },
    more: {
      change: 'Use thicker front diff oil',
      reason: 'Both front tires pull the car out of the corner.',
      sideEffect: 'Less turn-in off power.',
      helps: { tight: [0, 0, 10], unstable: 6, insideWheelspin: 6 },
    },
    less: {
      change: 'Use thinner front diff oil',
      reason: 'The front wheels turn at their own speeds going in.',
      sideEffect: 'Less pull out of the corner.',
      helps: { tight: [9, 0, 0] },
    },
  },
  {
    terms: 'rear? (diff|differential) (oil|fluid)?',
    steps: [{ differential_oil_rear: 1 }],
    minutes: 20,
    disabledBy: { differential_type: ['Ball', 'Spool'] },
    more: {
      change: 'Use thicker rear diff oil',
      reason: 'Less power escapes through the unloaded rear tire.',
      sideEffect: 'The rear can step out on power.',
      helps: { insideWheelspin: 9, highGrip: 5 },
    },
    less: {
      change: 'Use thinner rear diff oil',
      reason: 'The outside rear keeps its side grip on power.',
      sideEffect: 'The inside tire spins more easily.',
      helps: { loose: [0, 0, 6], lowGrip: 6 },
    },
  },
];
