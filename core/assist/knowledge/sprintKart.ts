import { BRAKE_BIAS, FRONT_TOE } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import { CROSS_WEIGHT } from './shared/independentSuspension';
import { CAMBER, TIRE_COMPOUND, TIRE_PRESSURE, WET_TIRES } from './shared/tires';
import { SOURCES } from './sources';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

// A solid axle turns only while the inside rear tire is unloaded. Too little lift pushes; too much hops.
const LEVERS: Lever[] = [
  {
    terms: 'front (track|width|spacer) width?, (widen|narrow|wider|narrower) front',
    steps: [{ front_width_spacers: 1 }],
    minutes: 3,
    source: SOURCES.crgGuide,
    more: {
      change: 'Widen the front by a spacer each side',
      reason: 'Steering jacks the chassis more and lifts the inside rear.',
      sideEffect: 'Heavier steering.',
      helps: { tight: [10, 10, 5], noLift: 10, lazy: 10, wet: 9, lowGrip: 7 },
    },
    less: {
      change: 'Narrow the front by a spacer each side',
      reason: 'Steering lifts the inside rear more gently.',
      sideEffect: 'Slower to turn in.',
      helps: { loose: [10, 8, 0], edgy: 8, hop: 6, bicycling: 5, drying: 7 },
    },
  },
  {
    terms: 'caster',
    steps: [{ caster_position: 1 }],
    minutes: 8,
    source: SOURCES.crgGuide,
    more: {
      change: 'Add caster',
      reason: 'Each degree of steering lifts the inside rear farther.',
      sideEffect: 'Heavier steering and more front wear.',
      helps: { tight: [9, 9, 0], noLift: 9, lazy: 8, wet: 8, lowGrip: 8 },
    },
    less: {
      change: 'Take out caster',
      reason: 'The chassis jacks less, so the front bites less and scrubs less.',
      sideEffect: 'The kart may sit flat in slow corners.',
      helps: { loose: [9, 6, 0], edgy: 10, hop: 7, bicycling: 7, highGrip: 9, drying: 6 },
    },
  },
  {
    terms: 'rear (track|width) width?, (widen|narrow|wider|narrower) rear',
    steps: [{ track_width_rear: 1 }],
    minutes: 4,
    source: SOURCES.crgGuide,
    more: {
      change: 'Widen the rear',
      reason: 'The outside rear is loaded more gently, so it stops gripping and letting go.',
      sideEffect: 'Less side bite. Stay within the rules.',
      helps: { hop: 10, bicycling: 10, boundUp: 8, highGrip: 9, rough: 8, drying: 7 },
    },
    less: {
      change: 'Narrow the rear',
      reason: 'More load reaches the outside rear and makes it dig in.',
      sideEffect: 'Can hop. Guides disagree on this one: treat it as a test.',
      helps: { loose: [0, 8, 9], noDrive: 9, noSideBite: 10, wet: 8, lowGrip: 7 },
    },
  },
  {
    terms: 'rear? hub length?',
    steps: [{ hub_length_rear: 4 }],
    minutes: 8,
    source: SOURCES.crgGuide,
    more: {
      change: 'Fit longer rear hubs',
      reason: 'They stiffen the axle ends, so the inside rear lands sooner.',
      sideEffect: 'Can bind off the corner.',
      helps: { loose: [4, 9, 10], noDrive: 10, noSideBite: 7, lowGrip: 7 },
    },
    less: {
      change: 'Fit shorter rear hubs',
      reason: 'The axle flexes more, so the inside rear stays up for longer.',
      sideEffect: 'Less traction.',
      helps: { tight: [0, 5, 10], boundUp: 10, hop: 7, highGrip: 8 },
    },
  },
  {
    terms: 'seat? (strut|stay)',
    steps: [{ seat_struts: 1 }],
    minutes: 8,
    source: SOURCES.crgGuide,
    more: {
      change: 'Add a seat strut each side',
      reason: 'The driver’s weight presses harder on the outside rear.',
      sideEffect: 'Can hop.',
      helps: { loose: [0, 7, 8], noDrive: 8, noSideBite: 7, lowGrip: 5 },
    },
    less: {
      change: 'Remove a seat strut each side',
      reason: 'Less of the driver’s weight reaches the outside rear.',
      sideEffect: 'The rear may slide.',
      helps: { tight: [0, 0, 8], boundUp: 9, hop: 6, bicycling: 6, highGrip: 6 },
    },
  },
  {
    terms: 'front (ride|chassis) height, (raise|lower) front',
    steps: [{ chassis_height_front: 1 }],
    minutes: 8,
    source: SOURCES.crgGuide,
    more: {
      change: 'Raise the front of the chassis',
      reason: 'More load moves onto the outside front.',
      sideEffect: 'Check the toe afterwards.',
      helps: { tight: [7, 7, 0], noLift: 6, bottoming: 10, wet: 5 },
    },
    less: {
      change: 'Lower the front of the chassis',
      reason: 'Less load moves onto the outside front.',
      sideEffect: 'Check the toe afterwards.',
      helps: { loose: [7, 0, 0], edgy: 6 },
    },
  },
  {
    terms: 'rear? (ride|chassis) height, (raise|lower) rear',
    steps: [{ chassis_height_rear: 1 }],
    minutes: 15,
    source: SOURCES.crgGuide,
    more: {
      change: 'Raise the rear of the chassis',
      reason: 'More load moves onto the outside rear.',
      sideEffect: 'Can hop.',
      helps: { loose: [0, 6, 8], noDrive: 8, noSideBite: 8, bottoming: 10, wet: 5, lowGrip: 6 },
    },
    less: {
      change: 'Lower the rear of the chassis',
      reason: 'Less load moves onto the outside rear.',
      sideEffect: 'Less side bite.',
      helps: { tight: [0, 0, 7], boundUp: 8, hop: 8, bicycling: 9, highGrip: 7 },
    },
  },
  {
    terms: 'seat position?, (front|nose) weight',
    steps: [{ seat_to_axle: 2 }, { front_percent: 5 }],
    minutes: 30,
    source: SOURCES.crgGuide,
    more: {
      change: 'Move the seat or ballast forward',
      reason: 'The front tires carry more of the weight.',
      sideEffect: 'Less rear grip under braking.',
      helps: { tight: [6, 6, 4] },
    },
    less: {
      change: 'Move the seat or ballast back',
      reason: 'The rear tires carry more of the weight.',
      sideEffect: 'May push at turn-in.',
      helps: { loose: [6, 4, 4], unstable: 9, noDrive: 5 },
    },
  },
  {
    terms: 'rear? axle stiffness?',
    steps: [{ axle_stiffness: 1 }],
    minutes: 30,
    source: SOURCES.crgGuide,
    more: {
      change: 'Fit a harder axle',
      reason: 'On most chassis it sets the inside rear down sooner.',
      sideEffect: 'Makers disagree: change it last, and follow yours.',
      helps: { loose: [0, 0, 6], noDrive: 5 },
    },
    less: {
      change: 'Fit a softer axle',
      reason: 'On most chassis it keeps the inside rear up for longer.',
      sideEffect: 'Makers disagree: change it last, and follow yours.',
      helps: { tight: [0, 0, 6], boundUp: 5 },
    },
  },
  {
    terms: 'front torsion? bar, torsion bar',
    steps: [{ chassis_bar_front: 1 }],
    minutes: 4,
    more: {
      change: 'Fit a stiffer front bar',
      reason: 'A stiffer front passes more of the steering’s jacking to the rear.',
      sideEffect: 'Can overload the front tires.',
      helps: { tight: [6, 6, 0], noLift: 7, lazy: 6 },
    },
    less: {
      change: 'Fit a softer front bar',
      reason: 'A softer front soaks up some of the steering’s jacking.',
      sideEffect: 'Slower to turn in.',
      helps: { loose: [6, 0, 0], edgy: 6 },
    },
  },
  {
    terms: 'seat height, (raise|lower) seat, ballast height',
    steps: [{ seat_below_rails: -10 }, { ballast_height: 2 }],
    minutes: 30,
    source: SOURCES.crgGuide,
    more: {
      change: 'Carry the seat or ballast higher',
      reason: 'More load moves onto the outside tires.',
      sideEffect: 'Hops when the grip comes up.',
      helps: { noSideBite: 5, noLift: 5, wet: 4 },
    },
    less: {
      change: 'Carry the seat or ballast lower',
      reason: 'There is less leverage to tip the kart.',
      sideEffect: 'Check the ground clearance.',
      helps: { hop: 6, bicycling: 9, highGrip: 4 },
    },
  },
  {
    terms: 'ackermann, ackerman',
    steps: [{ ackermann_position: 1 }],
    minutes: 8,
    more: {
      change: 'Add Ackermann',
      reason: 'The inside front steers farther and jacks the chassis sooner.',
      sideEffect: 'More scrub. Reset the toe.',
      helps: { tight: [4, 0, 0], lazy: 6, noLift: 4 },
    },
    less: {
      change: 'Take out Ackermann',
      reason: 'The front wheels steer more alike, so the response is gentler.',
      sideEffect: 'Slower in hairpins. Reset the toe.',
      helps: { loose: [4, 0, 0], edgy: 5 },
    },
  },
];

export const SPRINT_KART: Family = {
  levers: [
    WET_TIRES,
    ...LEVERS,
    addCures(FRONT_TOE, { tight: [7, 0, 0], wet: 6 }, {}),
    addCures(BRAKE_BIAS, { loose: [5, 0, 0] }, { tight: [3, 0, 0] }),
    addCures(
      TIRE_PRESSURE,
      { tireCold: 10, coldWeather: 10, wet: 9, lowGrip: 6 },
      { tireHot: 10, hotWeather: 10, drying: 8, highGrip: 6 },
    ),
    TIRE_COMPOUND,
    CAMBER,
    CROSS_WEIGHT,
    ...ENGINE_LEVERS,
  ],
  aliases: {
    rubbered: { symptom: 'highGrip' },
    tractionRoll: { symptom: 'bicycling' },
    bouncing: { symptom: 'hop' },
    chatter: { symptom: 'hop' },
    insideWheelspin: { symptom: 'noDrive' },
  },
};
