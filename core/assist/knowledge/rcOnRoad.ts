import { CROSS_WEIGHT } from './shared/independentSuspension';
import { RC_ALIASES, RC_LEVERS } from './shared/radioControl';
import { RC_SUSPENSION_LEVERS } from './shared/radioControlSuspension';
import type { Family, Lever } from './types';

const LEVERS: Lever[] = [
  {
    terms: 'center (spring|shock)',
    steps: [{ spring_rate_center: 2 }],
    minutes: 3,
    more: {
      change: 'Stiffen the center spring',
      reason: 'The pod squats less on power and keeps weight on the nose.',
      sideEffect: 'Worse over bumps.',
      helps: { tight: [0, 0, 10], squat: 9 },
    },
    less: {
      change: 'Soften the center spring',
      reason: 'The pod follows the surface and takes weight on power.',
      sideEffect: 'Less on-power steering.',
      helps: { loose: [0, 0, 10], noDrive: 10, bouncing: 8, rough: 8, lowGrip: 7 },
    },
  },
  {
    terms: 'side spring',
    steps: [{ side_spring_wire: 1 }],
    minutes: 3,
    more: {
      change: 'Stiffen the side springs',
      reason: 'The rear takes more of the roll, so the car rotates and changes direction sooner.',
      sideEffect: 'Less rear grip.',
      helps: { tight: [0, 9, 6], lazy: 9, bodyRoll: 9 },
    },
    less: {
      change: 'Soften the side springs',
      reason: 'The rear tires share the cornering load more evenly.',
      sideEffect: 'Slower to change direction.',
      helps: { loose: [6, 10, 7], noSideBite: 8, tractionRoll: 5, lowGrip: 7 },
    },
  },
  {
    terms: '(damper|side) tube (fluid|oil)?, side damping',
    steps: [{ damper_tube_fluid: 5 }],
    minutes: 6,
    more: {
      change: 'Use thicker damper tube fluid',
      reason: 'The chassis rolls more slowly.',
      sideEffect: 'Lazier in chicanes.',
      helps: { edgy: 7 },
    },
    less: {
      change: 'Use thinner damper tube fluid',
      reason: 'The chassis takes a set sooner.',
      sideEffect: 'Edgier on high grip.',
      helps: { lazy: 7 },
    },
  },
  {
    terms: 'body (position|offset)?',
    steps: [{ body_offset: 2 }],
    minutes: 10,
    isAerodynamic: true,
    more: {
      change: 'Mount the body farther forward',
      reason: 'Its downforce moves toward the front tires.',
      sideEffect: 'Less stable at speed.',
      helps: { tight: [7, 7, 7] },
    },
    less: {
      change: 'Mount the body farther back',
      reason: 'Its downforce moves toward the rear tires.',
      sideEffect: 'Less steering at speed.',
      helps: { loose: [7, 7, 7] },
    },
  },
];

/** Touring and pan cars. */
export const RC_ON_ROAD: Family = {
  levers: [...RC_SUSPENSION_LEVERS, ...LEVERS, ...RC_LEVERS, CROSS_WEIGHT],
  aliases: RC_ALIASES,
};
