import { stepBothAxles, stepFront, stepRear } from './fieldSteps';
import { COMPRESSION_DAMPING, FRONT_TOE, REBOUND_DAMPING, RIDE_HEIGHT } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import { defineStagger, DIRT_SURFACE_ALIASES, LR_REBOUND, OVAL_ALIASES, RR_PRESSURE } from './shared/oval';
import { TIRE_COMPOUND, TIRE_PRESSURE } from './shared/tires';
import { SOURCES } from './sources';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: 'top? wing (position|setback)?',
    steps: [{ top_wing_setback: 4 }],
    minutes: 1,
    disabledBy: { wing_configuration: ['Non-wing'] },
    more: {
      change: 'Move the top wing back',
      reason: 'More of the wing’s load lands on the rear tires.',
      sideEffect: 'Lighter steering; may tighten entry.',
      helps: { loose: [10, 9, 10], noDrive: 10, unstable: 7, lowGrip: 10 },
    },
    less: {
      change: 'Move the top wing forward',
      reason: 'More of the wing’s load lands on the front tires.',
      sideEffect: 'Less drive off.',
      helps: { tight: [10, 9, 9], wheelie: 10, highGrip: 9 },
    },
  },
  defineStagger(4),
  {
    terms: 'rr wheel? spacing, wheel spacing, (move|space) rr',
    steps: [{ wheel_spacing_rr: 2 }],
    minutes: 4,
    more: {
      change: 'Move the RR out',
      reason: 'Farther from the chassis the RR carries less load, and the car is harder to tip.',
      sideEffect: 'Less side bite.',
      helps: { tight: [9, 9, 6], bicycling: 10, bouncing: 7, highGrip: 9, rubbered: 8, rough: 7 },
    },
    less: {
      change: 'Move the RR in',
      reason: 'Closer to the chassis the RR carries more load and digs in.',
      sideEffect: 'Can bicycle if the track has grip.',
      helps: { loose: [9, 9, 6], noSideBite: 10, lowGrip: 9 },
    },
  },
  {
    terms: '(lr|rf) turn, cross weight?, wedge, lr weight',
    steps: [{ adjuster_turns_lr: 2, adjuster_turns_rf: 2 }],
    minutes: 2,
    more: {
      change: 'Put turns in the LR and RF',
      reason: 'The LR carries more weight and drives the car straight off the corner.',
      sideEffect: 'May push on the throttle.',
      helps: { loose: [0, 0, 8], noDrive: 8 },
    },
    less: {
      change: 'Take turns out of the LR and RF',
      reason: 'The LR drives less, so it stops shoving the nose toward the wall.',
      sideEffect: 'More wheelspin.',
      helps: { tight: [0, 0, 10], wheelie: 5 },
    },
  },
  {
    terms: '(rr|rear) torsion? (bar|spring), torsion bar',
    steps: [{ torsion_bar_rr: 1 }, { spring_rate_rr: 2 }],
    minutes: 12,
    source: SOURCES.circleTrackMicro,
    more: {
      change: 'Stiffen the RR bar or spring',
      reason: 'The rear takes more of the roll, which frees the car.',
      sideEffect: 'Less drive. Block the car again.',
      helps: { tight: [0, 8, 7], bodyRoll: 9, bottoming: 6, highGrip: 5 },
    },
    less: {
      change: 'Soften the RR bar or spring',
      reason: 'The rear tires share the cornering load more evenly.',
      sideEffect: 'More roll. Block the car again.',
      helps: { loose: [0, 8, 6], noSideBite: 6, noDrive: 5, lowGrip: 5 },
    },
  },
  {
    terms: '(rf|front) torsion? (bar|spring)',
    steps: [{ torsion_bar_rf: 1 }, { spring_rate_rf: 2 }],
    minutes: 12,
    source: SOURCES.circleTrackMicro,
    more: {
      change: 'Stiffen the RF bar or spring',
      reason: 'The front takes more of the roll and keeps the LR loaded.',
      sideEffect: 'May push in the middle.',
      helps: { loose: [5, 5, 0], dive: 9, bodyRoll: 6, bottoming: 6 },
    },
    less: {
      change: 'Soften the RF bar or spring',
      reason: 'The front tires share the cornering load more evenly.',
      sideEffect: 'The nose may bottom out.',
      helps: { tight: [5, 6, 0] },
    },
  },
  {
    terms: '(nose|front) wing angle?',
    steps: [{ nose_wing_angle: 2 }],
    minutes: 2,
    disabledBy: { wing_configuration: ['Non-wing'] },
    more: {
      change: 'Add nose wing angle',
      reason: 'It presses the front tires down.',
      sideEffect: 'Can make entry loose.',
      helps: { tight: [6, 5, 0], wheelie: 7 },
    },
    less: {
      change: 'Take out nose wing angle',
      reason: 'The front tires bite less at speed.',
      sideEffect: 'May push in traffic.',
      helps: { loose: [4, 0, 0] },
    },
  },
  {
    terms: 'top? wing angle',
    steps: [{ top_wing_angle: 2 }],
    minutes: 3,
    disabledBy: { wing_configuration: ['Non-wing'] },
    more: {
      change: 'Add top wing angle',
      reason: 'More downforce makes up for grip that the track lacks.',
      sideEffect: 'More drag.',
      helps: { noSideBite: 6, noDrive: 5, lowGrip: 7 },
    },
    less: {
      change: 'Take out top wing angle',
      reason: 'The track supplies the grip, so the car can shed drag.',
      sideEffect: 'Less grip if it slicks off.',
      helps: { noTopSpeed: 9, highGrip: 5, fastTrack: 6 },
    },
  },
  {
    terms: 'lr (tire|air)? pressure, rear (tire|air)? pressure',
    steps: [stepRear('cold_pressure', 4)],
    minutes: 1,
    more: {
      change: 'Add air to both rear tires',
      reason: 'Firmer sidewalls stop folding and springing back under load.',
      sideEffect: 'A smaller footprint once the track dries.',
      helps: { bouncing: 9, highGrip: 9, rough: 9, rubbered: 6 },
    },
    less: {
      change: 'Take air out of both rear tires',
      reason: 'Both driven tires put down a longer footprint.',
      sideEffect: 'Too low, and a tire can unseat.',
      helps: { noDrive: 9, lowGrip: 10 },
    },
  },
  {
    terms: 'front shock? rebound',
    steps: [stepFront('shock_rebound', 2)],
    minutes: 2,
    more: {
      change: 'Firm up the front rebound',
      reason: 'The nose rises more slowly on the throttle.',
      sideEffect: 'Weight reaches the rear tires later.',
      helps: { wheelie: 6 },
    },
    less: {
      change: 'Soften the front rebound',
      reason: 'The nose rises sooner and hands its weight to the rear tires.',
      sideEffect: 'Can wheelstand.',
      helps: { noDrive: 3 },
    },
  },
];

/** Sprint cars, midgets and micros. */
export const SPRINT_CAR: Family = {
  levers: [
    ...LEVERS,
    addCures(RR_PRESSURE, { bicycling: 8 }, {}),
    addCures(LR_REBOUND, { bicycling: 5 }, {}),
    addCures(
      { ...RIDE_HEIGHT, steps: [stepBothAxles('ride_height', 4), stepBothAxles('block_height', 2)] },
      { noSideBite: 6, lowGrip: 4 },
      { wheelie: 6, highGrip: 4 },
    ),
    addCures(FRONT_TOE, { tight: [0, 0, 0] }, {}),
    COMPRESSION_DAMPING,
    REBOUND_DAMPING,
    TIRE_PRESSURE,
    TIRE_COMPOUND,
    ...ENGINE_LEVERS,
  ],
  aliases: { ...OVAL_ALIASES, ...DIRT_SURFACE_ALIASES },
};
