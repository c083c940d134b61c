import { SOURCES } from '../sources';
import type { Family, Lever } from '../types';

export const OVAL_ALIASES: Family['aliases'] = {
  edgy: { symptom: 'loose', phase: 'entry' },
  lazy: { symptom: 'tight', phase: 'entry' },
  boundUp: { symptom: 'tight' },
  crossHigh: { symptom: 'tight' },
  crossLow: { symptom: 'loose' },
  insideWheelspin: { symptom: 'noDrive' },
  tractionRoll: { symptom: 'bicycling' },
  hop: { symptom: 'bouncing' },
  chatter: { symptom: 'bouncing' },
};

/** Water gives a dirt oval grip, and drying takes it away. */
export const DIRT_SURFACE_ALIASES: Family['aliases'] = {
  wet: { symptom: 'highGrip' },
  mud: { symptom: 'highGrip' },
  drying: { symptom: 'lowGrip' },
  hardpack: { symptom: 'lowGrip' },
  sand: { symptom: 'lowGrip' },
};

/** Stagger steers the car only while both rear wheels are locked together. */
export function defineStagger(stepCount: number): Lever {
  return {
    terms: 'rear? stagger',
    steps: [
      { tire_circumference_lr: -stepCount, stagger_rear: stepCount },
      { tire_circumference_lr: -stepCount },
      { tire_circumference_rr: stepCount },
    ],
    minutes: 5,
    source: SOURCES.circleTrackExit,
    disabledBy: { differential_type: ['Open'], hub_lock_lr: ['Free'] },
    more: {
      change: 'Fit a smaller LR tire',
      reason: 'More stagger makes the rear axle roll in a tighter arc to the left.',
      sideEffect: 'Freer off the corner, with more scrub on the straight.',
      helps: { tight: [7, 10, 9], highGrip: 10, shortTrack: 10 },
    },
    less: {
      change: 'Fit a larger LR tire',
      reason: 'With less stagger the rear axle drives straighter under power.',
      sideEffect: 'May tighten the middle.',
      helps: { loose: [6, 9, 9], noDrive: 8, lowGrip: 10, fastTrack: 10 },
    },
  };
}

export const RR_PRESSURE: Lever = {
  terms: 'rr (tire|air)? pressure, air ~ rr',
  steps: [{ cold_pressure_rr: 2 }],
  minutes: 1,
  more: {
    change: 'Add air to the RR',
    reason: 'A firmer, taller RR grips less and adds a little stagger.',
    sideEffect: 'Gets looser as the tire heats up.',
    helps: { tight: [0, 5, 6] },
  },
  less: {
    change: 'Take air out of the RR',
    reason: 'A softer RR puts down a larger footprint and loses a little stagger.',
    sideEffect: 'Too low, and the tire rolls under or unseats.',
    helps: { loose: [0, 6, 6], noDrive: 6, noSideBite: 8 },
  },
};

export const RR_SPRING: Lever = {
  terms: '(rr|rear) spring',
  steps: [{ spring_rate_rr: 1 }],
  minutes: 15,
  source: SOURCES.circleTrackBite,
  more: {
    change: 'Stiffen the RR spring',
    reason: 'The RR takes more of the load in roll and squat, which frees the car.',
    sideEffect: 'Less drive off. Reset the ride height.',
    helps: { tight: [0, 8, 8] },
  },
  less: {
    change: 'Soften the RR spring',
    reason: 'The rear tires share the load more evenly as the car rolls and squats.',
    sideEffect: 'May tighten the middle. Reset the ride height.',
    helps: { loose: [0, 8, 8], noDrive: 8, tireHot: 5 },
  },
};

export const LR_REBOUND: Lever = {
  terms: 'lr shock? rebound, tie down',
  steps: [{ shock_rebound_lr: 2 }],
  minutes: 2,
  more: {
    change: 'Firm up the LR rebound',
    reason: 'The shock holds the LR up as weight moves forward, so the rear turns in.',
    sideEffect: 'The LR can skip over bumps.',
    helps: { tight: [6, 0, 0] },
  },
  less: {
    change: 'Soften the LR rebound',
    reason: 'The LR stays on the track as weight moves off it.',
    sideEffect: 'Turns in less eagerly.',
    helps: { loose: [7, 0, 0], unstable: 8 },
  },
};

export const CASTER_SPLIT: Lever = {
  terms: 'caster split?',
  steps: [{ caster_rf: 2 }, { caster_lf: -2 }, { caster_split: 2 }],
  minutes: 12,
  more: {
    change: 'Add RF caster',
    reason: 'More caster split pulls the car into a left turn.',
    sideEffect: 'Pulls left on the straight.',
    helps: { tight: [6, 0, 0] },
  },
  less: {
    change: 'Take out RF caster',
    reason: 'With less caster split the car dives into the corner less.',
    sideEffect: 'More steering effort in the corner.',
    helps: { loose: [4, 0, 0], wandering: 6 },
  },
};
