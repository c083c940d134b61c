import { stepFront, stepRear } from './fieldSteps';
import { BRAKE_BIAS, COMPRESSION_DAMPING, FRONT_TOE, REBOUND_DAMPING, RIDE_HEIGHT } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import {
  CROSS_WEIGHT,
  FRONT_BAR,
  FRONT_CAMBER,
  FRONT_SPRINGS,
  BOTH_BARS,
  REAR_BAR,
  REAR_CAMBER,
  REAR_SPRINGS,
  REAR_TOE,
  REAR_WING,
} from './shared/independentSuspension';
import { CAMBER, TIRE_COMPOUND, TIRE_PRESSURE, WET_TIRES } from './shared/tires';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: 'front (wing|aero|downforce), splitter',
    steps: [{ wing_angle_front: 2, splitter_length: 2 }, { gurney_height_front: 3 }],
    minutes: 3,
    isAerodynamic: true,
    more: {
      change: 'Add front wing or splitter',
      reason: 'It presses the front tires down, more so the faster the corner.',
      sideEffect: 'The rear feels lighter at speed.',
      helps: { tight: [10, 10, 10] },
    },
    less: {
      change: 'Take off front wing or splitter',
      reason: 'The aerodynamic balance moves rearward.',
      sideEffect: 'Less front grip at speed.',
      helps: { loose: [8, 8, 8] },
    },
  },
  {
    terms: 'rake, rear ride height',
    steps: [stepRear('ride_height', 2), { rake: 2 }],
    minutes: 12,
    more: {
      change: 'Raise the rear',
      reason: 'More rake moves roll stiffness rearward and downforce forward.',
      sideEffect: 'Less stable under braking.',
      helps: { tight: [3, 4, 0] },
    },
    less: {
      change: 'Lower the rear',
      reason: 'Less rake lowers the rear roll center and moves downforce rearward.',
      sideEffect: 'May bottom out.',
      helps: { loose: [4, 5, 0], unstable: 4 },
    },
  },
  {
    terms: 'rear (shock|damper)? rebound',
    steps: [stepRear('shock_rebound', 2)],
    minutes: 2,
    more: {
      change: 'Firm up the rear rebound',
      reason: 'The inside rear unloads sooner at turn-in, so the car rotates.',
      sideEffect: 'More nervous on the brakes.',
      helps: { tight: [7, 0, 0], lazy: 6 },
    },
    less: {
      change: 'Soften the rear rebound',
      reason: 'The rear tires stay loaded as the nose goes down.',
      sideEffect: 'Lazier turn-in.',
      helps: { loose: [8, 0, 0], unstable: 8 },
    },
  },
  {
    terms: 'front (shock|damper)? (compression|bump)',
    steps: [stepFront('shock_compression', 2)],
    minutes: 2,
    more: {
      change: 'Firm up the front bump',
      reason: 'The nose drops more slowly, so the rear stays settled.',
      sideEffect: 'Harsher over curbs.',
      helps: { loose: [5, 0, 0], unstable: 5, dive: 10 },
    },
    less: {
      change: 'Soften the front bump',
      reason: 'The front tires take up load more gently and follow the track.',
      sideEffect: 'More dive.',
      helps: { frontLockup: 4 },
    },
  },
  {
    terms: 'rear (shock|damper)? (compression|bump)',
    steps: [stepRear('shock_compression', 2)],
    minutes: 2,
    more: {
      change: 'Firm up the rear bump',
      reason: 'The rear squats more slowly, which keeps weight on the nose.',
      sideEffect: 'Less traction over bumps.',
      helps: { tight: [0, 0, 7], squat: 10 },
    },
    less: {
      change: 'Soften the rear bump',
      reason: 'The rear tires take up the power more gently.',
      sideEffect: 'More squat.',
      helps: { loose: [0, 0, 7], noDrive: 8 },
    },
  },
  {
    terms: '(diff|differential) (preload|lock)?, preload',
    steps: [{ differential_preload: 3 }],
    minutes: 25,
    disabledBy: { differential_type: ['Open', 'Viscous', 'Locker', 'Spool'] },
    more: {
      change: 'Add differential preload',
      reason: 'The driven wheels are tied together more tightly.',
      sideEffect: 'More push in slow corners.',
      helps: { loose: [5, 0, 0], unstable: 5, insideWheelspin: 10 },
    },
    less: {
      change: 'Take out differential preload',
      reason: 'The driven wheels can turn at different speeds more easily.',
      sideEffect: 'The inside wheel spins sooner.',
      helps: { tight: [4, 3, 0] },
    },
  },
  {
    terms: 'caster',
    steps: [stepFront('caster', 5)],
    minutes: 20,
    more: {
      change: 'Add caster',
      reason: 'The outside front gains negative camber with steering lock, and the wheel centers harder.',
      sideEffect: 'Heavier steering. Reset the toe.',
      helps: { tight: [0, 3, 0], wandering: 7 },
    },
    less: {
      change: 'Take out caster',
      reason: 'The steering gets lighter and changes the corner weights less.',
      sideEffect: 'Less self-centering. Reset the toe.',
      helps: {},
    },
  },
  {
    terms: 'traction control, tc',
    steps: [{ traction_control_level: 1 }],
    minutes: 1,
    more: {
      change: 'Turn the traction control up',
      reason: 'It trims the power sooner as the tires start to slip.',
      sideEffect: 'Slower off corners with grip.',
      helps: { noDrive: 5, wet: 5 },
    },
    less: {
      change: 'Turn the traction control down',
      reason: 'It lets the tires use the grip that is there.',
      sideEffect: 'More wheelspin.',
      helps: { drying: 5 },
    },
  },
];

const ALIASES: Family['aliases'] = {
  rubbered: { symptom: 'highGrip' },
  boundUp: { symptom: 'tight' },
  hop: { symptom: 'bouncing' },
  chatter: { symptom: 'bouncing' },
};

export const ROAD_COURSE: Family = {
  levers: [
    WET_TIRES,
    FRONT_BAR,
    addCures(REAR_BAR, {}, { insideWheelspin: 10 }),
    addCures(BRAKE_BIAS, { drying: 6 }, { tight: [7, 0, 0], wet: 6 }),
    REAR_WING,
    ...LEVERS,
    FRONT_SPRINGS,
    REAR_SPRINGS,
    FRONT_CAMBER,
    REAR_CAMBER,
    addCures(FRONT_TOE, { tight: [7, 0, 0] }, {}),
    REAR_TOE,
    BOTH_BARS,
    CROSS_WEIGHT,
    RIDE_HEIGHT,
    addCures(COMPRESSION_DAMPING, { lazy: 6 }, { bouncing: 9, rough: 9, wet: 7, lowGrip: 6, noSideBite: 5 }),
    REBOUND_DAMPING,
    addCures(TIRE_PRESSURE, { coldWeather: 10, tireCold: 6 }, { hotWeather: 10, tireHot: 7 }),
    TIRE_COMPOUND,
    CAMBER,
    ...ENGINE_LEVERS,
  ],
  aliases: ALIASES,
};

/** Front wheelspin has the cures of an exit push: keep the inside front tire loaded. */
export const FRONT_DRIVE_ROAD_COURSE: Family = {
  levers: ROAD_COURSE.levers,
  aliases: {
    ...ALIASES,
    noDrive: { symptom: 'tight', phase: 'exit' },
    insideWheelspin: { symptom: 'tight', phase: 'exit' },
  },
};
