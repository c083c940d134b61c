import { stepBothAxles, stepFront, stepRear } from '../fieldSteps';
import { SOURCES } from '../sources';
import type { Lever } from '../types';

// Levers of cars that turn both ways, full size or radio controlled.

export const FRONT_BAR: Lever = {
  terms: 'front (sway|roll|anti roll)? (bar|arb|swaybar)',
  steps: [{ sway_bar_setting_front: 1 }, { sway_bar_diameter_front: 1 }],
  minutes: 4,
  source: SOURCES.handlingBalance,
  more: {
    change: 'Stiffen the front anti-roll bar',
    reason: 'The front takes more of the roll, which leaves the rear more grip.',
    sideEffect: 'More push in slow corners.',
    helps: { loose: [8, 9, 7] },
  },
  less: {
    change: 'Soften the front anti-roll bar',
    reason: 'The front tires share the cornering load more evenly.',
    sideEffect: 'More roll.',
    helps: { tight: [10, 10, 8] },
  },
};

export const REAR_BAR: Lever = {
  terms: 'rear (sway|roll|anti roll)? (bar|arb|swaybar)',
  steps: [{ sway_bar_setting_rear: 1 }, { sway_bar_diameter_rear: 1 }],
  minutes: 4,
  source: SOURCES.handlingBalance,
  more: {
    change: 'Stiffen the rear anti-roll bar',
    reason: 'The rear takes more of the roll, which leaves the front more grip.',
    sideEffect: 'Less traction off slow corners.',
    helps: { tight: [6, 9, 10] },
  },
  less: {
    change: 'Soften the rear anti-roll bar',
    reason: 'The rear tires share the cornering load more evenly.',
    sideEffect: 'May push on the power.',
    helps: { loose: [8, 10, 10], noDrive: 10 },
  },
};

export const BOTH_BARS: Lever = {
  terms: '(sway|roll|anti roll) bar, arb, swaybar',
  steps: [stepBothAxles('sway_bar_setting', 1), stepBothAxles('sway_bar_diameter', 1)],
  minutes: 8,
  more: {
    change: 'Stiffen both anti-roll bars',
    reason: 'The car rolls less and takes a set sooner, with the same balance.',
    sideEffect: 'Less grip over bumps.',
    helps: { bodyRoll: 10, lazy: 7, highGrip: 9, drying: 7 },
  },
  less: {
    change: 'Soften both anti-roll bars',
    reason: 'The tires take up load more gently, with the same balance.',
    sideEffect: 'Slower to change direction.',
    helps: { noSideBite: 9, lowGrip: 9, wet: 9, rough: 5 },
  },
};

export const FRONT_SPRINGS: Lever = {
  terms: 'front spring',
  steps: [stepFront('spring_rate', 2), { spring_wire_front: 1 }],
  minutes: 25,
  source: SOURCES.handlingBalance,
  more: {
    change: 'Stiffen the front springs',
    reason: 'The front dives less and takes more of the roll.',
    sideEffect: 'Less front grip. Reset the ride height.',
    helps: { loose: [7, 6, 0], edgy: 6, dive: 9, bottoming: 7, bodyRoll: 6 },
  },
  less: {
    change: 'Soften the front springs',
    reason: 'The front takes less of the roll and follows the surface better.',
    sideEffect: 'More dive. Reset the ride height.',
    helps: { tight: [8, 8, 0], harsh: 6 },
  },
};

export const REAR_SPRINGS: Lever = {
  terms: 'rear spring',
  steps: [stepRear('spring_rate', 2)],
  minutes: 25,
  source: SOURCES.handlingBalance,
  more: {
    change: 'Stiffen the rear springs',
    reason: 'The rear squats less and takes more of the roll.',
    sideEffect: 'Less traction. Reset the ride height.',
    helps: { tight: [0, 6, 9], squat: 9, bottoming: 7, bodyRoll: 6 },
  },
  less: {
    change: 'Soften the rear springs',
    reason: 'The rear takes less of the roll and follows the surface better.',
    sideEffect: 'More squat. Reset the ride height.',
    helps: { loose: [0, 8, 9], noDrive: 9, harsh: 6 },
  },
};

export const FRONT_CAMBER: Lever = {
  terms: 'front negative? camber, negative? camber ~ front',
  steps: [stepFront('camber', -2)],
  minutes: 12,
  more: {
    change: 'Add negative front camber',
    reason: 'The outside front tread lies flatter once the car has rolled.',
    sideEffect: 'Less braking grip and more inner-edge wear.',
    helps: { tight: [0, 8, 4] },
  },
  less: {
    change: 'Take out negative front camber',
    reason: 'The front tires stand straighter, with more grip for braking and less for cornering.',
    sideEffect: 'More push in the middle.',
    helps: { frontLockup: 4 },
  },
};

export const REAR_CAMBER: Lever = {
  terms: 'rear negative? camber, negative? camber ~ rear',
  steps: [stepRear('camber', -2)],
  minutes: 12,
  more: {
    change: 'Add negative rear camber',
    reason: 'The outside rear tread lies flatter once the car has rolled.',
    sideEffect: 'Less straight-line traction.',
    helps: { loose: [0, 6, 0] },
  },
  less: {
    change: 'Take out negative rear camber',
    reason: 'The rear tires stand straighter under power.',
    sideEffect: 'Less rear grip in the middle.',
    helps: { noDrive: 2 },
  },
};

export const REAR_TOE: Lever = {
  terms: 'rear toe in?, toe in',
  steps: [{ toe_in_rear: 2, toe_in_angle_rear: 1 }],
  minutes: 10,
  more: {
    change: 'Add rear toe-in',
    reason: 'The loaded rear tire steers against the slide.',
    sideEffect: 'More drag and less rotation.',
    helps: { loose: [6, 4, 9], unstable: 8, noDrive: 7, edgy: 8, wandering: 9 },
  },
  less: {
    change: 'Take out rear toe-in',
    reason: 'The rear resists turning less.',
    sideEffect: 'Less stable on the power and the brakes.',
    helps: { tight: [0, 3, 5] },
  },
};

export const REAR_WING: Lever = {
  terms: 'rear? (wing|downforce) angle?, spoiler',
  steps: [{ wing_angle_rear: 2 }, { gurney_height_rear: 3 }],
  minutes: 3,
  isAerodynamic: true,
  more: {
    change: 'Add rear wing',
    reason: 'It presses the rear tires down, more so the faster the corner.',
    sideEffect: 'More drag.',
    helps: { loose: [10, 10, 10], wet: 8, lowGrip: 5, shortTrack: 4 },
  },
  less: {
    change: 'Take off rear wing',
    reason: 'The aerodynamic balance moves forward, and drag falls.',
    sideEffect: 'Less rear grip at speed.',
    helps: { tight: [8, 8, 8], noTopSpeed: 8, fastTrack: 7 },
  },
};

export const CROSS_WEIGHT: Lever = {
  terms: 'cross weight?, crossweight, wedge',
  steps: [{ cross_percent: 5 }],
  minutes: 20,
  more: {
    change: 'Add cross weight, toward 50%',
    reason: 'Equal diagonals give the same balance in left and right turns.',
    sideEffect: 'Check it on scales, with the ride heights.',
    helps: { crossLow: 10 },
  },
  less: {
    change: 'Take out cross weight, toward 50%',
    reason: 'Equal diagonals give the same balance in left and right turns.',
    sideEffect: 'Check it on scales, with the ride heights.',
    helps: { crossHigh: 10 },
  },
};
