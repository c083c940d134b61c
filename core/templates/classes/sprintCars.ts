import { DIRT_OVAL_SESSIONS } from '../blocks/sessionLabels';
import { defineCircumferences, defineColdPressures, defineCompounds } from '../blocks/tires';
import { CORNERS, defineGroup } from '../sections';
import type { ClassDefinition } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

export function defineSprintCar(): ClassDefinition {
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [2, 30], 0.25),
        defineCircumferences([70, 112], 1 / 4, 24),
        defineCompounds(CORNERS),
      ]),
    ],
    readingGroups: [],
    handlingChips: defineHandlingChips({
      entry: ['unstable_braking'],
      middle: ['no_side_bite', 'bouncing', 'bicycling'],
      exit: ['no_drive', 'wheelie'],
    }),
    trackStates: defineTrackStates(['greasy', 'heavy', 'tacky', 'drying', 'slick', 'rubbered']),
    sessionLabels: DIRT_OVAL_SESSIONS,
    defaultPinnedFields: ['cold_pressure_lr', 'cold_pressure_rr'],
  };
}
