import { stepBothAxles } from './fieldSteps';
import { ENGINE_LEVERS } from './shared/engine';
import { RC_ALIASES, RC_LEVERS } from './shared/radioControl';
import { RC_SUSPENSION_LEVERS } from './shared/radioControlSuspension';
import type { Family, Lever } from './types';

const LEVERS: Lever[] = [
  {
    terms: 'battery position?',
    steps: [{ battery_position: 1 }],
    minutes: 2,
    more: {
      change: 'Move the battery back',
      reason: 'More weight sits on the rear tires.',
      sideEffect: 'Less steering.',
      helps: { loose: [0, 0, 8], noDrive: 8, noseDown: 7, lowGrip: 7 },
    },
    less: {
      change: 'Move the battery forward',
      reason: 'More weight sits on the front tires.',
      sideEffect: 'Less rear traction.',
      helps: { tight: [0, 5, 7], wheelie: 9, noseUp: 9 },
    },
  },
  {
    terms: 'slipper clutch?',
    steps: [{ slipper_turns_out: -1 }],
    minutes: 1,
    more: {
      change: 'Tighten the slipper',
      reason: 'More of the motor’s torque reaches the tires.',
      sideEffect: 'More wheelspin and wheelies.',
      helps: { slipperSlip: 10, bogging: 7 },
    },
    less: {
      change: 'Loosen the slipper',
      reason: 'It absorbs the first hit of torque before the tires let go.',
      sideEffect: 'Too loose, and it overheats.',
      helps: { noDrive: 9, wheelie: 10, loose: [0, 0, 7] },
    },
  },
  {
    terms: 'center (diff|differential) (oil|fluid)?',
    steps: [{ differential_oil_center: 2 }],
    minutes: 20,
    more: {
      change: 'Use thicker center diff oil',
      reason: 'Less power escapes to the unloaded front tires.',
      sideEffect: 'Harder to drive in bumps.',
      helps: { insideWheelspin: 10, bogging: 6 },
    },
    less: {
      change: 'Use thinner center diff oil',
      reason: 'Surplus power bleeds to the front instead of upsetting the rear.',
      sideEffect: 'Softer acceleration.',
      helps: { loose: [0, 0, 6], wheelie: 8, bouncing: 5, rough: 7 },
    },
  },
  {
    terms: 'anti squat, antisquat',
    steps: [{ anti_squat: 2 }],
    minutes: 8,
    more: {
      change: 'Add anti-squat',
      reason: 'The rear stays up on power and springs off jumps with the nose higher.',
      sideEffect: 'Worse when accelerating over bumps.',
      helps: { squat: 10, noseDown: 5 },
    },
    less: {
      change: 'Take out anti-squat',
      reason: 'The rear suspension stays supple on power.',
      sideEffect: 'More squat.',
      helps: { bouncing: 5, rough: 6, noseUp: 5 },
    },
  },
  {
    terms: 'piston hole?',
    steps: [stepBothAxles('piston_hole_size', 1)],
    minutes: 20,
    more: {
      change: 'Fit pistons with larger holes',
      reason: 'The shocks give way to sharp bumps.',
      sideEffect: 'Bottoms more easily on landings.',
      helps: { bouncing: 7, harsh: 8, rough: 7 },
    },
    less: {
      change: 'Fit pistons with smaller holes',
      reason: 'The shocks stiffen sharply on big, fast hits.',
      sideEffect: 'Skips more on small bumps.',
      helps: { bottoming: 10 },
    },
  },
  {
    terms: 'wheelbase',
    steps: [{ wheelbase: 2 }],
    minutes: 5,
    more: {
      change: 'Lengthen the wheelbase',
      reason: 'A longer car pitches and rotates more slowly.',
      sideEffect: 'Less agile in hairpins.',
      helps: { rough: 5, wheelie: 5, fastTrack: 5, wandering: 5 },
    },
    less: {
      change: 'Shorten the wheelbase',
      reason: 'The rear tires carry more weight, and the car rotates sooner.',
      sideEffect: 'Less stable in bumps.',
      helps: { tight: [5, 0, 0], noDrive: 5, lazy: 5, shortTrack: 6 },
    },
  },
];

export const RC_OFF_ROAD: Family = {
  levers: [...RC_SUSPENSION_LEVERS, ...LEVERS, ...RC_LEVERS, ...ENGINE_LEVERS],
  aliases: RC_ALIASES,
};
