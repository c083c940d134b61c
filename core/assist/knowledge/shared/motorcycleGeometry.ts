import type { Family, Lever } from '../types';

export const MOTORCYCLE_ALIASES: Family['aliases'] = {
  edgy: { symptom: 'headshake' },
  wandering: { symptom: 'headshake' },
  bouncing: { symptom: 'wallow' },
  bodyRoll: { symptom: 'wallow' },
  noSideBite: { symptom: 'loose', phase: 'middle' },
};

export const SHOCK_PRELOAD: Lever = {
  terms: '(shock|rear)? preload, sag',
  steps: [{ shock_preload: 2, rider_sag_rear: -3 }, { shock_preload: 2 }],
  minutes: 4,
  more: {
    change: 'Add shock preload (less sag)',
    reason: 'The rear rides higher, which steepens the steering and loads the front tire.',
    sideEffect: 'Less stable at speed.',
    helps: { sagHigh: 10, tight: [8, 9, 9], lazy: 8, squat: 9, bottoming: 5, wheelie: 5 },
  },
  less: {
    change: 'Take out shock preload (more sag)',
    reason: 'The rear rides lower, which adds trail and puts weight on the rear tire.',
    sideEffect: 'Turns more slowly.',
    helps: { sagLow: 10, headshake: 9, frontTuck: 7, loose: [7, 8, 6], noDrive: 6, unstable: 6, toppingOut: 10 },
  },
};

export const FORK_HEIGHT: Lever = {
  terms: 'fork (height|tube), tube showing, (raise|lower) fork, fork ~ clamp',
  steps: [{ fork_tube_showing: 2 }],
  minutes: 6,
  more: {
    change: 'Slide the fork tubes up in the clamps',
    reason: 'The front sits lower, with less trail and more weight on the tire.',
    sideEffect: 'Less stable at speed. Check the clearance at full travel.',
    helps: { tight: [10, 10, 5], lazy: 10, shortTrack: 6 },
  },
  less: {
    change: 'Slide the fork tubes down in the clamps',
    reason: 'The front sits higher, with more trail to steady it.',
    sideEffect: 'Heavier steering.',
    helps: { headshake: 10, frontTuck: 10, unstable: 6, loose: [4, 4, 0], fastTrack: 5 },
  },
};

export const STEERING_DAMPER: Lever = {
  terms: 'steering (damper|stabilizer)',
  steps: [{ steering_damper_clicks_out: -2 }],
  minutes: 1,
  more: {
    change: 'Firm up the steering damper',
    reason: 'It stops a twitch of the bars from building into a shake.',
    sideEffect: 'It hides the cause: check the head bearings, wheels and tires.',
    helps: { headshake: 9 },
  },
  less: {
    change: 'Soften the steering damper',
    reason: 'The bars turn with less effort.',
    sideEffect: 'Less protection from headshake.',
    helps: { lazy: 4 },
  },
};

export const WHEELBASE: Lever = {
  terms: 'wheelbase',
  steps: [{ wheelbase: 8 }],
  minutes: 15,
  more: {
    change: 'Move the rear axle back',
    reason: 'A longer bike pitches less and keeps weight on the front.',
    sideEffect: 'Turns more slowly. Reset the chain.',
    helps: { wheelie: 9, headshake: 5, unstable: 4, swapping: 4 },
  },
  less: {
    change: 'Move the rear axle forward',
    reason: 'A shorter bike puts more weight on the rear tire and turns more tightly.',
    sideEffect: 'Wheelies more easily. Reset the chain.',
    helps: { noDrive: 4, lazy: 4 },
  },
};

export const REAR_TIRE_PRESSURE: Lever = {
  terms: 'rear (tire|air)? pressure',
  steps: [{ cold_pressure_rear: 2 }],
  minutes: 1,
  more: {
    change: 'Add air to the rear tire',
    reason: 'A firmer carcass flexes less.',
    sideEffect: 'A smaller contact patch.',
    helps: {},
  },
  less: {
    change: 'Take air out of the rear tire',
    reason: 'The tire puts down a larger contact patch.',
    sideEffect: 'Stay within the tire maker’s range.',
    helps: { noDrive: 8, loose: [0, 8, 8] },
  },
};
