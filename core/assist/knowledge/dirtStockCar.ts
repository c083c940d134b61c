import { stepRear } from './fieldSteps';
import { BRAKE_BIAS, COMPRESSION_DAMPING, FRONT_TOE, REBOUND_DAMPING, RIDE_HEIGHT } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import {
  CASTER_SPLIT,
  defineStagger,
  DIRT_SURFACE_ALIASES,
  LR_REBOUND,
  OVAL_ALIASES,
  RR_PRESSURE,
  RR_SPRING,
} from './shared/oval';
import { CAMBER, TIRE_COMPOUND, TIRE_PRESSURE } from './shared/tires';
import { SOURCES } from './sources';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: '(?<!side|forward)lr? bite, wedge, cross weight?, crossweight, lr weight',
    steps: [{ bite: 4 }, { cross_percent: 8 }, { adjuster_turns_lr: 4 }],
    minutes: 3,
    more: {
      change: 'Add bite: wind weight into the LR',
      reason: 'The LR carries more weight and drives the car straight off the corner.',
      sideEffect: 'Can free the entry off the throttle.',
      helps: { loose: [0, 0, 10], noDrive: 10, lowGrip: 8 },
    },
    less: {
      change: 'Take out bite: wind weight out of the LR',
      reason: 'The LR drives less, so it stops shoving the nose toward the wall.',
      sideEffect: 'Less drive off.',
      helps: { tight: [0, 0, 10], wheelie: 8, highGrip: 8 },
    },
  },
  defineStagger(2),
  {
    terms: '(j|panhard|track) bar, jbar, panhard',
    steps: [{ panhard_axle_height: 2 }],
    minutes: 5,
    more: {
      change: 'Raise the J-bar at the pinion',
      reason: 'A higher, flatter bar plants the RR less, so the rear comes around.',
      sideEffect: 'Less side bite.',
      helps: { tight: [8, 9, 0], bicycling: 8, bodyRoll: 8, highGrip: 7 },
    },
    less: {
      change: 'Lower the J-bar at the pinion',
      reason: 'A lower, steeper bar rolls the car onto the RR and holds it there.',
      sideEffect: 'More roll; can be abrupt if the track has grip.',
      helps: { loose: [8, 10, 0], noSideBite: 10, lowGrip: 7 },
    },
  },
  {
    terms: '(j bar|jbar|panhard) (rake|angle|split), (j bar|jbar|panhard) ~ frame',
    steps: [{ panhard_frame_height: 2 }],
    minutes: 5,
    more: {
      change: 'Raise the J-bar at the frame',
      reason: 'More rake lifts the left side and drives the right tires into the track.',
      sideEffect: 'Abrupt on a rough or tacky track.',
      helps: { noSideBite: 9 },
    },
    less: {
      change: 'Lower the J-bar at the frame',
      reason: 'Less rake jacks the chassis less over bumps.',
      sideEffect: 'Less side bite.',
      helps: { bouncing: 9, bicycling: 7, rough: 7 },
    },
  },
  {
    terms: '(rr|right) (lower|bottom) (link|bar|rod), rr trailing arm, (rear|roll) steer',
    steps: [
      { lower_link_hole_rr: 1, trailing_arm_hole_rr: 1 },
      { lower_link_angle_rr: 4, trailing_arm_angle_rr: 4 },
    ],
    minutes: 5,
    more: {
      change: 'Raise the RR lower link on the frame',
      reason: 'The RR moves back as the car rolls, which steers the rear around the corner.',
      sideEffect: 'Looser in the middle.',
      helps: { tight: [9, 7, 0] },
    },
    less: {
      change: 'Lower the RR lower link on the frame',
      reason: 'The axle steers less as the car rolls onto the RR.',
      sideEffect: 'Tighter in the middle.',
      helps: { loose: [9, 7, 0], unstable: 6 },
    },
  },
  {
    terms: '(lr|left) (upper|top) (link|bar|rod), lr trailing arm, (bar|link) angle',
    steps: [
      { upper_link_hole_lr: 1, trailing_arm_hole_lr: 1 },
      { upper_link_angle_lr: 4, trailing_arm_angle_lr: 4 },
    ],
    minutes: 5,
    source: SOURCES.circleTrackBite,
    more: {
      change: 'Raise the LR drive link on the frame',
      reason: 'A steeper link turns axle thrust into load on the LR.',
      sideEffect: 'May push on the throttle.',
      helps: { loose: [0, 0, 8], noDrive: 10, lowGrip: 6 },
    },
    less: {
      change: 'Lower the LR drive link on the frame',
      reason: 'A flatter link loads the LR less and hikes the car less.',
      sideEffect: 'Less drive off.',
      helps: { tight: [0, 0, 8], bouncing: 8, wheelie: 9, highGrip: 6, rough: 6 },
    },
  },
  {
    terms: '(lr|left) (lower|bottom) (link|bar|rod)',
    steps: [{ lower_link_hole_lr: 1 }, { lower_link_angle_lr: 4 }],
    minutes: 5,
    more: {
      change: 'Raise the LR lower link on the frame',
      reason: 'The LR moves forward as the car hikes up, which adds rear steer.',
      sideEffect: 'The car runs more sideways.',
      helps: { tight: [0, 8, 4] },
    },
    less: {
      change: 'Lower the LR lower link on the frame',
      reason: 'The axle steers less as the car hikes up.',
      sideEffect: 'Turns less in the middle.',
      helps: { loose: [0, 7, 4] },
    },
  },
  {
    terms: 'rr wheel? (spacer|offset|spacing), wheel (spacer|offset), move rr',
    steps: [{ wheel_spacer_rr: 2 }, { wheel_backspace_rr: -1 }],
    minutes: 5,
    more: {
      change: 'Move the RR out',
      reason: 'Farther from the chassis the RR carries less load.',
      sideEffect: 'Less side bite.',
      helps: { tight: [5, 6, 5], bicycling: 9 },
    },
    less: {
      change: 'Move the RR in',
      reason: 'Closer to the chassis the RR carries more load and digs in.',
      sideEffect: 'Tighter all the way around.',
      helps: { loose: [5, 6, 4], noSideBite: 7 },
    },
  },
  {
    terms: 'left side? (weight|percent|percentage)',
    steps: [{ left_percent: 5 }],
    minutes: 15,
    more: {
      change: 'Move ballast to the left',
      reason: 'The right tires are less overloaded when the track has grip.',
      sideEffect: 'Less side bite once it slicks off.',
      helps: { bicycling: 6, highGrip: 4 },
    },
    less: {
      change: 'Move ballast to the right',
      reason: 'More weight on the right tires makes them dig in.',
      sideEffect: 'Less LR drive.',
      helps: { noSideBite: 8, lowGrip: 4 },
    },
  },
  {
    terms: 'rear (weight|percent|percentage)',
    steps: [{ rear_percent: 10 }],
    minutes: 15,
    more: {
      change: 'Move ballast rearward',
      reason: 'More of the car’s weight sits on the driven tires.',
      sideEffect: 'The tail swings harder once it slides.',
      helps: { noDrive: 8, lowGrip: 6 },
    },
    less: {
      change: 'Move ballast forward',
      reason: 'More weight holds the front tires down under power.',
      sideEffect: 'Less drive off.',
      helps: { wheelie: 7 },
    },
  },
  {
    terms: '(ballast|lead) height?',
    steps: [{ ballast_height: 4 }],
    minutes: 15,
    more: {
      change: 'Mount the ballast higher',
      reason: 'More weight moves onto the right tires and the rear.',
      sideEffect: 'Ruts upset the car more.',
      helps: { noSideBite: 8, lowGrip: 5 },
    },
    less: {
      change: 'Mount the ballast lower',
      reason: 'Less weight moves as the car rolls.',
      sideEffect: 'Less side bite on a slick track.',
      helps: { bicycling: 7, bodyRoll: 6, highGrip: 4 },
    },
  },
  {
    terms: 'pull bar, (fifth|5 th) coil, lift (arm|bar)',
    steps: [{ pull_bar_rate: 2 }, { fifth_coil_rate: 1 }],
    minutes: 15,
    source: SOURCES.circleTrackBite,
    more: {
      change: 'Stiffen the pull bar or fifth coil',
      reason: 'Torque reaches the tires sooner, which a tacky track can take.',
      sideEffect: 'Breaks the tires loose on a slick track.',
      helps: { highGrip: 3 },
    },
    less: {
      change: 'Soften the pull bar or fifth coil',
      reason: 'It cushions the first hit of torque, so the tires stay hooked up.',
      sideEffect: 'Slower throttle response.',
      helps: { noDrive: 7, lowGrip: 4 },
    },
  },
  // Builders disagree on what the RF spring does to entry on dirt, so it makes no claim about balance.
  {
    terms: '(rf|front) spring',
    steps: [{ spring_rate_rf: 2 }],
    minutes: 15,
    more: {
      change: 'Stiffen the RF spring',
      reason: 'It holds the RF corner up under braking and roll.',
      sideEffect: 'Builders disagree on what it does to entry: test it.',
      helps: { dive: 10, bottoming: 8, bodyRoll: 6 },
    },
    less: {
      change: 'Soften the RF spring',
      reason: 'The car rolls onto the RF sooner and rides bumps more softly.',
      sideEffect: 'Builders disagree on what it does to entry: test it.',
      helps: { harsh: 5 },
    },
  },
  {
    terms: 'rear (tire|air)? pressure',
    steps: [stepRear('cold_pressure', 2)],
    minutes: 1,
    more: {
      change: 'Add air to both rear tires',
      reason: 'Firmer sidewalls carry the load of a track with grip.',
      sideEffect: 'A smaller footprint once the track dries.',
      helps: { highGrip: 8 },
    },
    less: {
      change: 'Take air out of both rear tires',
      reason: 'Both driven tires put down a longer footprint.',
      sideEffect: 'Too low, and a tire can unseat.',
      helps: { noDrive: 7, lowGrip: 9 },
    },
  },
];

/** Dirt modifieds, sport mods, late models and stock cars. */
export const DIRT_STOCK_CAR: Family = {
  levers: [
    BRAKE_BIAS,
    ...LEVERS,
    RR_SPRING,
    RR_PRESSURE,
    LR_REBOUND,
    CASTER_SPLIT,
    FRONT_TOE,
    RIDE_HEIGHT,
    COMPRESSION_DAMPING,
    REBOUND_DAMPING,
    addCures(TIRE_PRESSURE, { bouncing: 8, rough: 9 }, {}),
    TIRE_COMPOUND,
    CAMBER,
    ...ENGINE_LEVERS,
  ],
  aliases: { ...OVAL_ALIASES, ...DIRT_SURFACE_ALIASES },
};
