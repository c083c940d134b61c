import { stepBothAxles } from '../fieldSteps';
import type { Lever } from '../types';

export const TIRE_PRESSURE: Lever = {
  terms: '(tire|air|cold)? pressure, psi',
  steps: [stepBothAxles('cold_pressure', 2)],
  minutes: 1,
  more: {
    change: 'Raise the cold pressure',
    reason: 'More air holds up the middle of the tread and steadies the sidewall.',
    sideEffect: 'Too much shrinks the contact patch.',
    helps: { pressureLow: 10 },
  },
  less: {
    change: 'Lower the cold pressure',
    reason: 'Less air lets the tread lie flat and leaves room for the pressure to build.',
    sideEffect: 'The tires feel soft for the first laps.',
    helps: { pressureHigh: 10 },
  },
};

export const TIRE_COMPOUND: Lever = {
  terms: '(tire)? compound, (harder|softer) tire',
  steps: [{ tire_compound: 1, ...stepBothAxles('tire_compound', 1) }],
  minutes: 10,
  more: {
    change: 'Fit a harder compound',
    reason: 'Harder rubber stands more heat and abrasion before it gives up.',
    sideEffect: 'Takes longer to come in.',
    helps: { tireHot: 9, hotWeather: 6, rubbered: 7 },
  },
  less: {
    change: 'Fit a softer compound',
    reason: 'Softer rubber grips at a lower temperature.',
    sideEffect: 'Wears faster and can overheat.',
    helps: { tireCold: 9, coldWeather: 7 },
  },
};

export const CAMBER: Lever = {
  terms: 'negative? camber',
  steps: [{ ...stepBothAxles('camber', -2), camber_gauge_front: -1 }],
  minutes: 10,
  more: {
    change: 'Make the camber more negative',
    reason: 'It moves load from the outer edge toward the inner edge.',
    sideEffect: 'Too much costs braking grip.',
    helps: { outerEdgeHot: 10 },
  },
  less: {
    change: 'Move the camber toward positive',
    reason: 'It moves load from the inner edge toward the outer edge.',
    sideEffect: 'Too much costs mid-corner grip.',
    helps: { innerEdgeHot: 10 },
  },
};

export const WET_TIRES: Lever = {
  terms: '(wet|rain) tire',
  steps: [{ tire_type: 3 }],
  minutes: 8,
  more: {
    change: 'Fit wet tires',
    reason: 'Grooves clear the water and the soft rubber works cold.',
    sideEffect: 'They overheat once a dry line forms.',
    helps: { wet: 10 },
  },
  less: {
    change: 'Go back to dry tires',
    reason: 'Wet tires tear up without water to cool them.',
    sideEffect: 'Little grip off the dry line.',
    helps: { drying: 10 },
  },
};
