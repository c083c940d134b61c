import { defineDetails } from '../blocks/details';
import { defineRcReadings } from '../blocks/rcRunningGear';
import { RC_SESSIONS } from '../blocks/sessionLabels';
import { RC_TRACK_STATES } from '../blocks/trackStates';
import { defineChoice } from '../fieldSpecs';
import { defineField, type Position } from '../sections';
import type { ClassDefinition, FieldGroup } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

export const FRONT_CENTER_REAR: Position[] = ['front', 'center', 'rear'];
const GEARING_PINS = ['pinion_teeth', 'spur_teeth', 'final_drive'];
export const HEIGHT_PINS = ['ride_height_front', 'ride_height_rear'];
export const SUSPENSION_PINS = [
  ...HEIGHT_PINS,
  'camber_front',
  'camber_rear',
  'sway_bar_diameter_front',
  'sway_bar_diameter_rear',
];

interface RcCarOptions {
  groups: FieldGroup[];
  pinnedFields: string[];
  middleChips?: string[];
  exitChips?: string[];
  readingGroups?: FieldGroup[];
}

export function defineRcCar({
  groups,
  pinnedFields,
  middleChips = [],
  exitChips = [],
  readingGroups = defineRcReadings(),
}: RcCarOptions): ClassDefinition {
  const surface = defineField(
    'track_surface',
    'Surface',
    defineChoice(['Dirt', 'Clay', 'Asphalt', 'Turf', 'Gray carpet', 'Black carpet']),
  );
  return {
    version: 1,
    groups: [...groups, defineDetails({ engineLabel: 'Motor', extraFields: [surface] })],
    readingGroups,
    handlingChips: defineHandlingChips(
      {
        entry: ['unstable', 'edgy', 'lazy'],
        middle: ['traction_roll', ...middleChips],
        exit: ['no_drive', ...exitChips],
      },
      { tight: 'Push', bottoming: 'Chassis slap' },
    ),
    trackStates: defineTrackStates(RC_TRACK_STATES),
    sessionLabels: RC_SESSIONS,
    defaultPinnedFields: [...pinnedFields, ...GEARING_PINS],
  };
}
