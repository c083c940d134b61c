import { stepBothAxles } from '../fieldSteps';
import type { Family, Lever } from '../types';

export const RC_ALIASES: Family['aliases'] = {
  bicycling: { symptom: 'tractionRoll' },
  boundUp: { symptom: 'tight' },
  hop: { symptom: 'bouncing' },
  chatter: { symptom: 'bouncing' },
  frontLockup: { symptom: 'unstable' },
  rubbered: { symptom: 'highGrip' },
  wet: { symptom: 'lowGrip' },
};

export const RC_LEVERS: Lever[] = [
  {
    terms: 'drag brake',
    steps: [{ drag_brake: 4 }],
    minutes: 1,
    more: {
      change: 'Add drag brake',
      reason: 'Lifting moves more weight onto the front tires.',
      sideEffect: 'The rear can step out off power.',
      helps: { tight: [8, 0, 0], weakBrakes: 7 },
    },
    less: {
      change: 'Take out drag brake',
      reason: 'The rear tires keep rolling when you lift.',
      sideEffect: 'The car coasts farther.',
      helps: { loose: [9, 0, 0], unstable: 10, noseDown: 8 },
    },
  },
  {
    terms: 'brake (endpoint|epa|strength)',
    steps: [{ brake_endpoint: 5 }],
    minutes: 1,
    more: {
      change: 'Turn the brake endpoint up',
      reason: 'Full trigger brakes harder.',
      sideEffect: 'The tires lock more easily.',
      helps: { weakBrakes: 10 },
    },
    less: {
      change: 'Turn the brake endpoint down',
      reason: 'Full trigger no longer locks the tires.',
      sideEffect: 'Longer stops.',
      helps: { unstable: 8 },
    },
  },
  {
    terms: 'steering? expo',
    steps: [{ steering_expo: 2 }],
    minutes: 1,
    more: {
      change: 'Move the steering expo toward positive',
      reason: 'The servo moves farther around neutral.',
      sideEffect: 'Twitchier on the straight.',
      helps: { lazy: 4 },
    },
    less: {
      change: 'Move the steering expo toward negative',
      reason: 'The servo moves less around neutral, with the same full lock.',
      sideEffect: 'Less immediate steering.',
      helps: { edgy: 6, wandering: 5 },
    },
  },
  {
    terms: 'punch',
    steps: [{ punch: 1 }],
    minutes: 1,
    more: {
      change: 'Turn the punch up',
      reason: 'The speed control lets the current rise faster.',
      sideEffect: 'More wheelspin and heat.',
      helps: { bogging: 6 },
    },
    less: {
      change: 'Turn the punch down',
      reason: 'The power comes in gently enough for the tires.',
      sideEffect: 'Softer out of hairpins.',
      helps: { noDrive: 5, wheelie: 7, loose: [0, 0, 4] },
    },
  },
  {
    terms: 'front? (additive|sauce)',
    steps: [{ additive_width_front: 1 }],
    minutes: 3,
    more: {
      change: 'Put additive on more of the front tires',
      reason: 'More of the front tread is softened.',
      sideEffect: 'Edgy for the first laps.',
      helps: { tight: [5, 5, 4] },
    },
    less: {
      change: 'Put additive on less of the front tires',
      reason: 'The outer edge of the front tread grips less.',
      sideEffect: 'Less steering.',
      helps: { tractionRoll: 8, edgy: 7, loose: [4, 4, 0], highGrip: 5 },
    },
  },
  {
    terms: '(sidewall|ca)? glue',
    steps: [{ sidewall_glue_front: 1 }],
    minutes: 5,
    more: {
      change: 'Glue the front sidewalls',
      reason: 'A hard sidewall slides instead of digging in.',
      sideEffect: 'Less steering.',
      helps: { tractionRoll: 9 },
    },
    less: {
      change: 'Run less glue on the front sidewalls',
      reason: 'The edge of the tire grips again.',
      sideEffect: 'Traction rolls more easily.',
      helps: {},
    },
  },
  {
    terms: 'shock? oil, damping',
    steps: [
      { ...stepBothAxles('shock_oil_wt', 1), shock_oil_wt_center: 2 },
      { ...stepBothAxles('shock_oil_cst', 2), shock_oil_cst_center: 2 },
    ],
    minutes: 15,
    more: {
      change: 'Use thicker shock oil',
      reason: 'The chassis moves more slowly, and heat thins the oil less.',
      sideEffect: 'Skips more on small bumps.',
      helps: { bottoming: 10, wallow: 10, bodyRoll: 6, hotWeather: 10, highGrip: 7 },
    },
    less: {
      change: 'Use thinner shock oil',
      reason: 'The wheels follow the surface more closely.',
      sideEffect: 'More roll, and harder landings.',
      helps: { bouncing: 9, harsh: 10, rough: 10, coldWeather: 10, lowGrip: 7 },
    },
  },
  {
    terms: 'pinion, gear ratio?, tooth',
    steps: [{ pinion_teeth: 1 }, { spur_teeth: -3 }, { final_drive: -30 }],
    minutes: 4,
    more: {
      change: 'Gear it taller with a larger pinion',
      reason: 'The car travels farther for each turn of the motor.',
      sideEffect: 'The motor runs hotter.',
      helps: { overRevving: 10, noTopSpeed: 10, fastTrack: 10 },
    },
    less: {
      change: 'Gear it shorter with a smaller pinion',
      reason: 'The motor works against less load.',
      sideEffect: 'Less top speed.',
      helps: { bogging: 10, engineHot: 10, shortTrack: 10 },
    },
  },
  {
    terms: 'motor? timing',
    steps: [{ motor_timing: 3 }],
    minutes: 2,
    more: {
      change: 'Add motor timing',
      reason: 'The motor revs higher.',
      sideEffect: 'More heat and less torque.',
      helps: { noTopSpeed: 7, fastTrack: 5 },
    },
    less: {
      change: 'Take out motor timing',
      reason: 'The motor wastes less current as heat.',
      sideEffect: 'Less top speed.',
      helps: { engineHot: 8, bogging: 4 },
    },
  },
];
