import type { Lever } from '../types';

export const ENGINE_LEVERS: Lever[] = [
  {
    terms: 'main? jet, mixture',
    steps: [{ main_jet: 2 }],
    minutes: 6,
    more: {
      change: 'Richen it with a larger main jet',
      reason: 'More fuel matches denser air and cools the piston.',
      sideEffect: 'Too rich blunts the top end.',
      helps: { lean: 10, coldWeather: 5, denseAir: 10, engineHot: 4 },
    },
    less: {
      change: 'Lean it with a smaller main jet',
      reason: 'Less fuel matches thinner air and cleans up the burn.',
      sideEffect: 'Too lean damages the engine: read the plug after one run.',
      helps: { rich: 10, hotWeather: 4, thinAir: 10 },
    },
  },
  {
    terms: '(high speed|high|top end) needle, needle',
    steps: [{ high_speed_needle: 1 }],
    minutes: 1,
    more: {
      change: 'Richen the high-speed needle',
      reason: 'Opening it adds fuel at full throttle, which also cools the engine.',
      sideEffect: 'Too rich blunts the top end.',
      helps: { lean: 10, coldWeather: 5, denseAir: 10, engineHot: 6 },
    },
    less: {
      change: 'Lean the high-speed needle',
      reason: 'Closing it takes away the fuel that the air cannot burn.',
      sideEffect: 'Too lean seizes the engine: watch its temperature.',
      helps: { rich: 10, hotWeather: 3, thinAir: 10 },
    },
  },
  {
    terms: '(low speed|low|bottom end) needle, pilot jet?, air screw',
    steps: [{ low_speed_needle: 1 }, { pilot_jet: 2 }, { air_screw: -1 }],
    minutes: 3,
    more: {
      change: 'Richen the low-speed mixture',
      reason: 'More fuel at small throttle openings fills the hole as the throttle opens.',
      sideEffect: 'Too rich loads up at idle.',
      helps: { leanLow: 10, lean: 5 },
    },
    less: {
      change: 'Lean the low-speed mixture',
      reason: 'Less fuel collects in the engine at small throttle openings.',
      sideEffect: 'Too lean hesitates, and the idle hangs.',
      helps: { richLow: 10, rich: 5 },
    },
  },
  {
    terms: 'needle? clip',
    steps: [{ needle_clip: 1 }],
    minutes: 8,
    more: {
      change: 'Richen the needle: clip down a groove',
      reason: 'The needle sits higher and passes more fuel at part throttle.',
      sideEffect: 'May burble in the midrange.',
      helps: { lean: 6, leanLow: 7, denseAir: 5 },
    },
    less: {
      change: 'Lean the needle: clip up a groove',
      reason: 'The needle sits lower and passes less fuel at part throttle.',
      sideEffect: 'May hesitate on pickup.',
      helps: { rich: 6, richLow: 7, thinAir: 5 },
    },
  },
  {
    terms: 'main? pill',
    steps: [{ main_pill: 1 }],
    minutes: 3,
    more: {
      change: 'Lean it with a larger main pill',
      reason: 'A larger pill returns more fuel to the tank.',
      sideEffect: 'Too lean burns pistons: watch the temperature.',
      helps: { rich: 10, hotWeather: 4, thinAir: 10 },
    },
    less: {
      change: 'Richen it with a smaller main pill',
      reason: 'A smaller pill sends more fuel to the nozzles.',
      sideEffect: 'Too rich is lazy on restarts.',
      helps: { lean: 10, coldWeather: 5, denseAir: 10, engineHot: 8 },
    },
  },
  {
    terms: '(grille|grill|radiator)? tape',
    steps: [{ grille_tape: 2, radiator_tape: 2 }],
    minutes: 1,
    more: {
      change: 'Add tape to the radiator opening',
      reason: 'Less air through the core keeps the engine up to temperature.',
      sideEffect: 'Watch the water temperature in traffic.',
      helps: { engineCold: 10, coldWeather: 4 },
    },
    less: {
      change: 'Take tape off the radiator opening',
      reason: 'More air through the core carries more heat away.',
      sideEffect: 'A little more drag.',
      helps: { engineHot: 10, hotWeather: 5 },
    },
  },
];
