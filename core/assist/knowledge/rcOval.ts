import { addCures } from './addCures';
import { stepRear } from './fieldSteps';
import { FRONT_TOE, RIDE_HEIGHT } from './shared/chassis';
import { RC_ALIASES, RC_LEVERS } from './shared/radioControl';
import { CAMBER, TIRE_COMPOUND } from './shared/tires';
import type { Family, Lever } from './types';

const LEVERS: Lever[] = [
  {
    terms: 'cross weight?, crossweight, wedge, tweak, lr (weight|preload)',
    steps: [{ cross_percent: 10 }, { shock_collar_lr: 2, shock_collar_rf: 2 }],
    minutes: 2,
    more: {
      change: 'Add cross weight: wind the LR and RF collars down',
      reason: 'The LR carries more weight and drives the car straight off the corner.',
      sideEffect: 'Check the ride heights.',
      helps: { loose: [5, 9, 10], noDrive: 10, lowGrip: 8 },
    },
    less: {
      change: 'Take out cross weight: wind the LR and RF collars up',
      reason: 'The front tires share the cornering load more evenly.',
      sideEffect: 'Less drive off. Check the ride heights.',
      helps: { tight: [5, 9, 10], highGrip: 7 },
    },
  },
  {
    terms: '(rf|front) spring',
    steps: [{ spring_rate_rf: 2 }],
    minutes: 3,
    more: {
      change: 'Stiffen the RF spring',
      reason: 'The front takes more of the roll and keeps the LR loaded.',
      sideEffect: 'May push in the middle.',
      helps: { loose: [10, 8, 0], unstable: 6, edgy: 9, tractionRoll: 6 },
    },
    less: {
      change: 'Soften the RF spring',
      reason: 'The car rolls onto the RF and steers harder.',
      sideEffect: 'The nose may drag.',
      helps: { tight: [10, 8, 0] },
    },
  },
  {
    terms: '(rr|rear) spring',
    steps: [{ spring_rate_rr: 2 }],
    minutes: 3,
    more: {
      change: 'Stiffen the RR spring',
      reason: 'The rear takes more of the roll, which frees the car.',
      sideEffect: 'Less drive off.',
      helps: { tight: [0, 8, 8], bodyRoll: 8 },
    },
    less: {
      change: 'Soften the RR spring',
      reason: 'The rear tires share the load more evenly.',
      sideEffect: 'May tighten the middle.',
      helps: { loose: [0, 9, 8], noDrive: 7, noSideBite: 9, lowGrip: 6 },
    },
  },
  {
    terms: 'rr wheel? (spacer|spacing|offset), move rr',
    steps: [{ wheel_spacer_rr: 2 }],
    minutes: 2,
    more: {
      change: 'Move the RR out',
      reason: 'The RR carries less load, and the car is harder to tip.',
      sideEffect: 'Less side bite.',
      helps: { tight: [4, 6, 5], tractionRoll: 8 },
    },
    less: {
      change: 'Move the RR in',
      reason: 'The RR carries more load and digs in.',
      sideEffect: 'Traction rolls more easily.',
      helps: { loose: [5, 6, 4], noSideBite: 9 },
    },
  },
  {
    terms: 'rear steer',
    steps: [{ rear_steer: 1 }],
    minutes: 5,
    more: {
      change: 'Point the rear axle more to the right',
      reason: 'The rear steers itself around the corner.',
      sideEffect: 'The car runs more sideways.',
      helps: { tight: [0, 6, 6] },
    },
    less: {
      change: 'Point the rear axle more to the left',
      reason: 'The rear steers against the slide.',
      sideEffect: 'Turns less in the middle.',
      helps: { loose: [0, 5, 6] },
    },
  },
  {
    terms: 'rear toe in?',
    steps: [stepRear('toe_in_angle', 1)],
    minutes: 5,
    more: {
      change: 'Add rear toe-in',
      reason: 'The loaded rear tire steers against the slide.',
      sideEffect: 'Less corner speed.',
      helps: { loose: [0, 0, 7], noDrive: 8, wandering: 9 },
    },
    less: {
      change: 'Take out rear toe-in',
      reason: 'The rear resists turning less.',
      sideEffect: 'Less stable on power.',
      helps: { tight: [0, 0, 5] },
    },
  },
  {
    terms: 'wing position?',
    steps: [{ wing_position: 3 }],
    minutes: 2,
    more: {
      change: 'Move the wing back',
      reason: 'More of its load lands on the rear tires.',
      sideEffect: 'Less steering.',
      helps: { loose: [5, 5, 5], lowGrip: 6 },
    },
    less: {
      change: 'Move the wing forward',
      reason: 'More of its load lands on the front tires.',
      sideEffect: 'Less rear grip.',
      helps: { tight: [5, 5, 4] },
    },
  },
];

export const RC_OVAL: Family = {
  levers: [
    ...LEVERS,
    ...RC_LEVERS,
    FRONT_TOE,
    RIDE_HEIGHT,
    CAMBER,
    addCures(TIRE_COMPOUND, {}, { lowGrip: 8, noSideBite: 8 }),
  ],
  aliases: { ...RC_ALIASES, drying: { symptom: 'lowGrip' } },
};
