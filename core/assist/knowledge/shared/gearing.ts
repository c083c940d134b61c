import type { Lever } from '../types';

export const AXLE_RATIO: Lever = {
  terms: 'gear ratio?, final drive',
  steps: [{ final_drive: 12 }, { quick_change_top_teeth: 1 }, { ring_and_pinion: 12 }],
  minutes: 15,
  more: {
    change: 'Gear it shorter',
    reason: 'A numerically higher ratio keeps the engine in its power band off the corner.',
    sideEffect: 'More revs at the end of the straight, and more wheelspin.',
    helps: { bogging: 10, shortTrack: 9 },
  },
  less: {
    change: 'Gear it taller',
    reason: 'A numerically lower ratio turns fewer revs and puts less torque on the tires.',
    sideEffect: 'Softer off the corner and on restarts.',
    helps: { overRevving: 10, noTopSpeed: 8, fastTrack: 9 },
  },
};

export const SPROCKETS: Lever = {
  terms: '(rear|axle)? sprocket, tooth, teeth, gear ratio?',
  steps: [{ sprocket_teeth_rear: 1 }, { sprocket_teeth_front: -1 }, { final_drive: 8 }],
  minutes: 8,
  more: {
    change: 'Gear it shorter with a larger rear sprocket',
    reason: 'More teeth on the axle keep the engine in its power band off the corner.',
    sideEffect: 'Less top speed.',
    helps: { bogging: 10, shortTrack: 9, wet: 4, sand: 4 },
  },
  less: {
    change: 'Gear it taller with a smaller rear sprocket',
    reason: 'Fewer teeth on the axle mean fewer revs at the same speed.',
    sideEffect: 'Softer off slow corners.',
    helps: { overRevving: 10, noTopSpeed: 10, fastTrack: 9 },
  },
};
