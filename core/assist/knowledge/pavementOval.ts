import { stepFront } from './fieldSteps';
import { BRAKE_BIAS, COMPRESSION_DAMPING, FRONT_TOE, REBOUND_DAMPING, RIDE_HEIGHT } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import { CASTER_SPLIT, defineStagger, LR_REBOUND, OVAL_ALIASES, RR_PRESSURE, RR_SPRING } from './shared/oval';
import { CAMBER, TIRE_COMPOUND, TIRE_PRESSURE } from './shared/tires';
import { SOURCES } from './sources';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: 'cross weight?, crossweight, wedge, lr weight',
    steps: [{ cross_percent: 5 }, { adjuster_turns_lr: 2, adjuster_turns_rf: 2 }, { bite: 3 }],
    minutes: 3,
    more: {
      change: 'Add cross weight: wind the LR and RF in',
      reason: 'The rear tires share the cornering load more evenly, and the LR drives harder.',
      sideEffect: 'Works the RF harder.',
      helps: { loose: [7, 10, 10], noDrive: 10, lowGrip: 9 },
    },
    less: {
      change: 'Take out cross weight: wind the LR and RF out',
      reason: 'The front tires share the cornering load more evenly.',
      sideEffect: 'Less drive off.',
      helps: { tight: [8, 10, 10], highGrip: 9, rubbered: 8 },
    },
  },
  {
    terms: '(panhard|track|j) bar, panhard, rear roll center',
    steps: [{ panhard_frame_height: 2, panhard_axle_height: 2, panhard_height_rear: 2 }],
    minutes: 4,
    more: {
      change: 'Raise the rear Panhard bar',
      reason: 'A higher rear roll center moves more load across the rear tires, which frees the car.',
      sideEffect: 'Looser all the way around.',
      helps: { tight: [5, 10, 7], bodyRoll: 6, highGrip: 8, rubbered: 9 },
    },
    less: {
      change: 'Lower the rear Panhard bar',
      reason: 'A lower rear roll center lets the rear tires share the load.',
      sideEffect: 'Tighter all the way around.',
      helps: { loose: [7, 10, 7], noSideBite: 9, noDrive: 5, lowGrip: 8 },
    },
  },
  defineStagger(2),
  {
    terms: '(rf|front) spring',
    steps: [{ spring_rate_rf: 2 }],
    minutes: 15,
    more: {
      change: 'Stiffen the RF spring',
      reason: 'The car gains cross weight as it dives and rolls, which steadies the rear.',
      sideEffect: 'May push in the middle. Reset the ride height.',
      helps: { loose: [9, 6, 0], unstable: 6, dive: 10, bottoming: 7, bodyRoll: 7 },
    },
    less: {
      change: 'Soften the RF spring',
      reason: 'The RF takes less of the load, so both front tires steer.',
      sideEffect: 'More dive. Reset the ride height.',
      helps: { tight: [9, 7, 0], tireHot: 6 },
    },
  },
  {
    terms: 'front? (sway|roll|anti roll) bar, swaybar, front bar',
    steps: [{ sway_bar_diameter_front: 2 }],
    minutes: 20,
    source: SOURCES.handlingBalance,
    more: {
      change: 'Fit a larger sway bar',
      reason: 'The front takes more of the roll, which leaves the rear more grip.',
      sideEffect: 'May push in the middle.',
      helps: { loose: [4, 6, 0], bodyRoll: 10 },
    },
    less: {
      change: 'Fit a smaller sway bar',
      reason: 'The front tires share the cornering load more evenly.',
      sideEffect: 'More roll.',
      helps: { tight: [5, 7, 0] },
    },
  },
  {
    terms: '(sway bar|bar)? preload',
    steps: [{ sway_bar_preload: 2 }],
    minutes: 2,
    source: SOURCES.circleTrackExit,
    more: {
      change: 'Add sway bar preload',
      reason: 'It adds cross weight that stays in the car as it unwinds off the corner.',
      sideEffect: 'On a big bar it changes the ride heights.',
      helps: { loose: [0, 0, 6], noDrive: 5 },
    },
    less: {
      change: 'Take out sway bar preload',
      reason: 'The car keeps less cross weight as it unwinds off the corner.',
      sideEffect: 'Less drive off.',
      helps: { tight: [0, 0, 5] },
    },
  },
  {
    terms: '(lr|left) trailing arm, trailing arm',
    steps: [{ trailing_arm_angle_lr: 2 }, { trailing_arm_hole_lr: 1 }],
    minutes: 10,
    source: SOURCES.circleTrackBite,
    more: {
      change: 'Raise the front of the left trailing arm',
      reason: 'Squat pushes the LR back and steers the axle left under power.',
      sideEffect: 'Changes the middle a little.',
      helps: { noDrive: 7, loose: [0, 0, 4] },
    },
    less: {
      change: 'Lower the front of the left trailing arm',
      reason: 'The axle steers left less under power.',
      sideEffect: 'Less drive off.',
      helps: { tight: [0, 0, 4] },
    },
  },
  {
    terms: 'spoiler angle?',
    steps: [{ spoiler_angle: 5 }],
    minutes: 3,
    isAerodynamic: true,
    more: {
      change: 'Stand the spoiler up',
      reason: 'It presses the rear tires down at speed.',
      sideEffect: 'More drag.',
      helps: { loose: [6, 6, 6] },
    },
    less: {
      change: 'Lay the spoiler back',
      reason: 'Less rear downforce shifts the balance forward at speed.',
      sideEffect: 'Looser in traffic.',
      helps: { tight: [5, 5, 5] },
    },
  },
  {
    terms: 'rr wheel? spacing, wheel spacing, move rr',
    steps: [{ wheel_spacing_rr: 2 }],
    minutes: 4,
    more: {
      change: 'Move the RR out',
      reason: 'Farther from the chassis the RR carries less load, and the car is harder to tip.',
      sideEffect: 'Less side bite.',
      helps: { tight: [7, 8, 6], bicycling: 10 },
    },
    less: {
      change: 'Move the RR in',
      reason: 'Closer to the chassis the RR carries more load and digs in.',
      sideEffect: 'Can bicycle if the track has grip.',
      helps: { loose: [8, 9, 7], noSideBite: 10 },
    },
  },
  {
    terms: 'packer, bump stop',
    steps: [stepFront('packers', 1), stepFront('bump_stop_gap', -1)],
    minutes: 5,
    more: {
      change: 'Add front packers',
      reason: 'The bump stops catch the nose before it reaches the track.',
      sideEffect: 'Wrong if the car already hits its bump stops.',
      helps: { dive: 5 },
    },
    less: {
      change: 'Take out front packers',
      reason: 'The front rides on its springs for longer before it meets the bump stops.',
      sideEffect: 'The nose may scrape.',
      helps: { bouncing: 10, rough: 6 },
    },
  },
  {
    terms: 'rf camber',
    steps: [{ camber_rf: -2 }],
    minutes: 10,
    more: {
      change: 'Add negative camber to the RF',
      reason: 'The RF tread lies flatter once the car has rolled.',
      sideEffect: 'Check that the inner edge does not overheat.',
      helps: { tight: [0, 4, 0] },
    },
    less: {
      change: 'Take negative camber out of the RF',
      reason: 'The RF stands straighter under braking.',
      sideEffect: 'Less front grip in the middle.',
      helps: { frontLockup: 3 },
    },
  },
];

/** Pavement stock cars, modifieds, Legends and quarter midgets. */
export const PAVEMENT_OVAL: Family = {
  levers: [
    BRAKE_BIAS,
    ...LEVERS,
    RR_SPRING,
    RR_PRESSURE,
    LR_REBOUND,
    CASTER_SPLIT,
    FRONT_TOE,
    RIDE_HEIGHT,
    addCures(COMPRESSION_DAMPING, {}, { bouncing: 6, rough: 7 }),
    REBOUND_DAMPING,
    addCures(TIRE_PRESSURE, { coldWeather: 9, tireCold: 6 }, { hotWeather: 9, tireHot: 6 }),
    TIRE_COMPOUND,
    CAMBER,
    ...ENGINE_LEVERS,
  ],
  aliases: { ...OVAL_ALIASES, wet: { symptom: 'lowGrip' }, drying: { symptom: 'lowGrip' } },
};
