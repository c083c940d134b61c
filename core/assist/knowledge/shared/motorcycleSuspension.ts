import { SOURCES } from '../sources';
import type { Lever } from '../types';

// Clicks and turns count out from fully closed, so firmer is a smaller number.

export const FORK_COMPRESSION: Lever = {
  terms: '(fork|front)? compression, compression ~ fork',
  steps: [{ fork_compression_clicks_out: -2 }],
  minutes: 1,
  more: {
    change: 'Firm up the fork compression',
    reason: 'The fork goes through its travel more slowly and rides higher.',
    sideEffect: 'Harsher on small bumps.',
    helps: { bottoming: 10, dive: 10, unstable: 9, loose: [7, 0, 0], hop: 5 },
  },
  less: {
    change: 'Soften the fork compression',
    reason: 'The fork gives way to bumps and settles into the turn.',
    sideEffect: 'More dive.',
    helps: { harsh: 10, chatter: 6, tight: [5, 0, 0] },
  },
};

export const FORK_REBOUND: Lever = {
  terms: '(fork|front)? rebound, rebound ~ fork',
  steps: [{ fork_rebound_clicks_out: -2 }],
  minutes: 1,
  source: SOURCES.superbikeCoach,
  more: {
    change: 'Make the fork rebound slower (firmer)',
    reason: 'The fork extends under control instead of springing back.',
    sideEffect: 'Too slow, and it packs down.',
    helps: { wallow: 10, toppingOut: 8, tight: [0, 0, 6] },
  },
  less: {
    change: 'Make the fork rebound faster (softer)',
    reason: 'The fork recovers its travel before the next bump.',
    sideEffect: 'Too fast, and it pogos.',
    helps: { packing: 10, harsh: 5 },
  },
};

export const SHOCK_COMPRESSION: Lever = {
  terms: '(shock|rear|low speed) compression, compression ~ shock',
  steps: [{ shock_compression_clicks_out: -2 }],
  minutes: 1,
  more: {
    change: 'Firm up the shock compression',
    reason: 'The rear squats less, so the bike keeps its steering angle.',
    sideEffect: 'Works the rear tire harder.',
    helps: { bottoming: 9, squat: 10, tight: [0, 0, 10], wheelie: 7, wallow: 5 },
  },
  less: {
    change: 'Soften the shock compression',
    reason: 'The rear tire takes up load gently and follows the ground.',
    sideEffect: 'More squat; may run wide.',
    helps: { harsh: 9, noDrive: 10, loose: [0, 7, 10], chatter: 6 },
  },
};

export const SHOCK_REBOUND: Lever = {
  terms: '(shock|rear) rebound, rebound ~ shock',
  steps: [{ shock_rebound_clicks_out: -2 }],
  minutes: 1,
  more: {
    change: 'Make the shock rebound slower (firmer)',
    reason: 'The spring gives its energy back under control.',
    sideEffect: 'Too slow, and it packs down.',
    helps: { wallow: 10, kicking: 10, toppingOut: 8, noseDown: 10 },
  },
  less: {
    change: 'Make the shock rebound faster (softer)',
    reason: 'The wheel gets back to the ground before the next bump.',
    sideEffect: 'Too fast, and it kicks.',
    helps: { packing: 10, swapping: 8, noDrive: 5, hop: 7, harsh: 5, noseUp: 8 },
  },
};

export const HIGH_SPEED_COMPRESSION: Lever = {
  terms: 'high speed (compression|damping), hsc',
  steps: [{ shock_high_speed_turns_out: -2 }],
  minutes: 1,
  more: {
    change: 'Firm up the high-speed compression',
    reason: 'The shock resists big, fast hits more.',
    sideEffect: 'Harsher on sharp edges.',
    helps: { bottoming: 10 },
  },
  less: {
    change: 'Soften the high-speed compression',
    reason: 'The shock gives way to sharp edges.',
    sideEffect: 'Bottoms more easily.',
    helps: { harsh: 10, kicking: 5 },
  },
};

export const FORK_PRELOAD: Lever = {
  terms: '(fork|front) preload',
  steps: [{ fork_preload: 4 }],
  minutes: 2,
  more: {
    change: 'Add fork preload',
    reason: 'The front rides higher, with more travel in hand.',
    sideEffect: 'Slower to turn in.',
    helps: { sagHigh: 10, dive: 8, bottoming: 7, unstable: 7, frontTuck: 6 },
  },
  less: {
    change: 'Take out fork preload',
    reason: 'The front rides lower, with more room to extend.',
    sideEffect: 'Closer to bottoming on the brakes.',
    helps: { sagLow: 10, toppingOut: 10, tight: [4, 4, 0], harsh: 4 },
  },
};

export const FORK_OIL: Lever = {
  terms: 'fork? oil (level|height|volume)?',
  steps: [{ fork_air_gap: -2 }, { fork_oil_volume: 2 }],
  minutes: 20,
  more: {
    change: 'Add fork oil',
    reason: 'A smaller air gap stiffens only the last part of the travel.',
    sideEffect: 'Harsher deep in the stroke.',
    helps: { bottoming: 9, dive: 5 },
  },
  less: {
    change: 'Take out fork oil',
    reason: 'A larger air gap lets the fork use the last of its travel.',
    sideEffect: 'Bottoms more easily.',
    helps: { harsh: 4 },
  },
};

export const FORK_SPRING: Lever = {
  terms: '(fork|front) spring, fork air pressure?',
  steps: [{ fork_spring_rate: 3 }, { fork_air_pressure: 4 }],
  minutes: 40,
  more: {
    change: 'Stiffen the fork springs',
    reason: 'They hold the front up without extra preload or damping.',
    sideEffect: 'Less feel on small bumps. Reset the sag.',
    helps: { springSoft: 10, bottoming: 6, dive: 6 },
  },
  less: {
    change: 'Soften the fork springs',
    reason: 'The fork can use its travel under this rider.',
    sideEffect: 'More dive. Reset the sag.',
    helps: { springStiff: 10, harsh: 3 },
  },
};

export const SHOCK_SPRING: Lever = {
  terms: '(shock|rear) spring, spring rate?',
  steps: [{ shock_spring_rate: 3 }],
  minutes: 35,
  more: {
    change: 'Fit a stiffer shock spring',
    reason: 'It carries the rider with less preload.',
    sideEffect: 'Reset the sag.',
    helps: { springSoft: 10, bottoming: 6, squat: 6 },
  },
  less: {
    change: 'Fit a softer shock spring',
    reason: 'The shock can use its travel under this rider.',
    sideEffect: 'Reset the sag.',
    helps: { springStiff: 10, harsh: 3 },
  },
};
