import { stepBothAxles, stepFront } from './fieldSteps';
import { FRONT_TOE } from './shared/chassis';
import { ENGINE_LEVERS } from './shared/engine';
import { defineStagger, DIRT_SURFACE_ALIASES } from './shared/oval';
import { CAMBER, TIRE_PRESSURE } from './shared/tires';
import type { Family, Lever } from './types';
import { addCures } from './addCures';

const LEVERS: Lever[] = [
  {
    terms: '(nose|front) (weight|percent|percentage), nose',
    steps: [{ front_percent: 5 }, { seat_to_axle: 4 }],
    minutes: 8,
    more: {
      change: 'Move weight forward',
      reason: 'The front tires carry more load and bite harder at turn-in.',
      sideEffect: 'Can make entry loose.',
      helps: { tight: [10, 7, 0] },
    },
    less: {
      change: 'Move weight back',
      reason: 'The rear tires carry more load, and the front turns in less sharply.',
      sideEffect: 'May push at turn-in.',
      helps: { loose: [10, 7, 0], unstable: 10, noDrive: 6 },
    },
  },
  addCures(defineStagger(2), { boundUp: 9, highGrip: 4 }, { lowGrip: 5 }),
  {
    terms: 'cross weight?, crossweight, wedge',
    steps: [{ cross_percent: 10 }, { spindle_washers_rf: 1 }],
    minutes: 5,
    more: {
      change: 'Add cross weight at the RF spindle',
      reason: 'On most chassis the LR sets down sooner and drives straighter.',
      sideEffect: 'Some chassis respond the other way: treat it as a test.',
      helps: { loose: [0, 0, 8], noDrive: 7 },
    },
    less: {
      change: 'Take out cross weight at the RF spindle',
      reason: 'On most chassis the LR stays light for longer, so the kart keeps turning.',
      sideEffect: 'Some chassis respond the other way: treat it as a test.',
      helps: { tight: [0, 0, 8] },
    },
  },
  {
    terms: 'left side? (weight|percent|percentage)',
    steps: [{ left_percent: 5 }],
    minutes: 8,
    more: {
      change: 'Move weight to the left',
      reason: 'The right tires are less overloaded, and the kart is harder to tip.',
      sideEffect: 'Less side bite.',
      helps: { tight: [0, 5, 5], hop: 10, bicycling: 10, boundUp: 8, highGrip: 7, rubbered: 6 },
    },
    less: {
      change: 'Move weight to the right',
      reason: 'More weight reaches the right tires and makes them bite.',
      sideEffect: 'Can hop if the track has grip.',
      helps: { loose: [0, 7, 0], noSideBite: 9, lowGrip: 6 },
    },
  },
  {
    terms: 'rear (track|width), move rr, rr spacing',
    steps: [{ wheel_gap_rr: 2, track_width_rear: 1 }],
    minutes: 3,
    more: {
      change: 'Move the RR out',
      reason: 'A wider rear loads the RR more gently.',
      sideEffect: 'Less side bite.',
      helps: { hop: 9, bicycling: 9, boundUp: 6, rough: 6 },
    },
    less: {
      change: 'Move the RR in',
      reason: 'Closer to the frame the RR carries more load and digs in.',
      sideEffect: 'Can hop.',
      helps: { loose: [6, 8, 7], noSideBite: 9, unstable: 5 },
    },
  },
  {
    terms: 'caster',
    steps: [stepFront('caster', 2)],
    minutes: 8,
    more: {
      change: 'Add caster',
      reason: 'Steering unloads the LR more, which lets the kart turn.',
      sideEffect: 'Heavier steering.',
      helps: { tight: [8, 4, 0] },
    },
    less: {
      change: 'Take out caster',
      reason: 'Steering unloads the LR less abruptly.',
      sideEffect: 'Slower to turn in.',
      helps: { loose: [6, 0, 0], hop: 4 },
    },
  },
  {
    terms: 'rf camber',
    steps: [{ camber_rf: -1 }],
    minutes: 6,
    more: {
      change: 'Add negative camber to the RF',
      reason: 'The RF tread lies flatter under cornering load.',
      sideEffect: 'Check that the inner edge does not overheat.',
      helps: { tight: [0, 6, 0] },
    },
    less: {
      change: 'Take negative camber out of the RF',
      reason: 'The RF pulls the nose in less at the apex.',
      sideEffect: 'Check that the outer edge does not overheat.',
      helps: { loose: [0, 4, 0] },
    },
  },
  {
    terms: 'durometer, compound, (harder|softer) tire',
    steps: [stepBothAxles('durometer', 5)],
    minutes: 8,
    more: {
      change: 'Bolt on a harder set of tires',
      reason: 'The track supplies the grip, and harder rubber rolls more freely.',
      sideEffect: 'Slides until it is warm.',
      helps: { boundUp: 8, tireHot: 10, highGrip: 10, rubbered: 10, hotWeather: 8 },
    },
    less: {
      change: 'Bolt on a softer set of tires',
      reason: 'Softer rubber makes the grip that the track lacks.',
      sideEffect: 'Slows once the track comes in.',
      helps: { noSideBite: 10, noDrive: 6, tireCold: 10, lowGrip: 10, coldWeather: 8 },
    },
  },
  {
    terms: '(ballast|lead|seat) height, vcg',
    steps: [{ ballast_height: 2 }, { seat_height: 4 }],
    minutes: 12,
    more: {
      change: 'Carry the weight higher',
      reason: 'More load moves onto the right tires.',
      sideEffect: 'Can bicycle.',
      helps: { noSideBite: 6, lowGrip: 4 },
    },
    less: {
      change: 'Carry the weight lower',
      reason: 'Less load moves onto the right tires.',
      sideEffect: 'Less side bite.',
      helps: { bicycling: 8, hop: 7 },
    },
  },
];

export const OVAL_KART: Family = {
  levers: [
    ...LEVERS,
    addCures(TIRE_PRESSURE, { boundUp: 9, highGrip: 9, rubbered: 9 }, { noSideBite: 9, lowGrip: 9 }),
    addCures(FRONT_TOE, { tight: [3, 0, 0] }, {}),
    CAMBER,
    ...ENGINE_LEVERS,
  ],
  aliases: {
    ...DIRT_SURFACE_ALIASES,
    // On treadless tires a wet track has little grip, and a hard one has the most.
    wet: { symptom: 'lowGrip' },
    mud: { symptom: 'lowGrip' },
    hardpack: { symptom: 'highGrip' },
    edgy: { symptom: 'loose', phase: 'entry' },
    lazy: { symptom: 'tight', phase: 'entry' },
    noLift: { symptom: 'tight', phase: 'entry' },
    tractionRoll: { symptom: 'bicycling' },
    bouncing: { symptom: 'hop' },
    chatter: { symptom: 'hop' },
  },
};
