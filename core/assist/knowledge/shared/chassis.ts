import { stepBothAxles } from '../fieldSteps';
import type { Lever } from '../types';

export const BRAKE_BIAS: Lever = {
  terms: '(front)? brake (bias|balance), front brake, bias',
  steps: [{ brake_bias_percent: 2 }, { brake_bias_turns: 2 }],
  minutes: 1,
  more: {
    change: 'Move the brake bias forward',
    reason: 'The rear tires do less of the braking and keep more grip for the corner.',
    sideEffect: 'The fronts lock sooner.',
    helps: { loose: [10, 0, 0], unstable: 10 },
  },
  less: {
    change: 'Move the brake bias rearward',
    reason: 'The front tires do less of the braking and keep more grip for steering.',
    sideEffect: 'Too much can spin the car on the brakes.',
    helps: { tight: [9, 0, 0], frontLockup: 10 },
  },
};

export const RIDE_HEIGHT: Lever = {
  terms: 'ride height',
  steps: [stepBothAxles('ride_height', 2)],
  minutes: 12,
  more: {
    change: 'Raise the ride height',
    reason: 'The chassis gains clearance and moves more weight onto the outside tires.',
    sideEffect: 'More roll.',
    helps: { bottoming: 10, rough: 8 },
  },
  less: {
    change: 'Lower the ride height',
    reason: 'A lower center of gravity tips the car less.',
    sideEffect: 'May bottom out.',
    helps: { bicycling: 8, tractionRoll: 10, bodyRoll: 4 },
  },
};

export const FRONT_TOE: Lever = {
  terms: 'front? toe out?',
  steps: [{ toe_out_front: 2, toe_out_angle_front: 2 }],
  minutes: 8,
  more: {
    change: 'Add front toe-out',
    reason: 'The inside tire is already pointed into the corner, so the car answers sooner.',
    sideEffect: 'More drag, and it can wander.',
    helps: { tight: [5, 0, 0], lazy: 8 },
  },
  less: {
    change: 'Take out some front toe-out',
    reason: 'The front tires fight each other less and answer more gently.',
    sideEffect: 'Slower to turn in.',
    helps: { edgy: 7, wandering: 10 },
  },
};

export const COMPRESSION_DAMPING: Lever = {
  terms: '(shock|damper)? compression, bump damping, shock, damper',
  steps: [stepBothAxles('shock_compression', 2)],
  minutes: 3,
  more: {
    change: 'Firm up the shock compression',
    reason: 'The suspension uses its travel more slowly.',
    sideEffect: 'Harsher over bumps.',
    helps: { bottoming: 7, wallow: 5 },
  },
  less: {
    change: 'Soften the shock compression',
    reason: 'The wheels ride over bumps without throwing the chassis.',
    sideEffect: 'Uses more travel.',
    helps: { harsh: 10 },
  },
};

export const REBOUND_DAMPING: Lever = {
  terms: '(shock|damper)? rebound',
  steps: [stepBothAxles('shock_rebound', 2)],
  minutes: 3,
  more: {
    change: 'Firm up the shock rebound',
    reason: 'The springs give their energy back more slowly, so the body settles.',
    sideEffect: 'Too much holds the wheels off the track.',
    helps: { wallow: 10 },
  },
  less: {
    change: 'Soften the shock rebound',
    reason: 'The wheels drop back to the track sooner after a bump.',
    sideEffect: 'The body floats more.',
    helps: { harsh: 6 },
  },
};
