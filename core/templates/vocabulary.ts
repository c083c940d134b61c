import type { CornerPhase } from '../records/feedback';
import { formatIdentifier } from './catalog';
import type { ClassTemplate, LabeledOption } from './types';

/** Chips and track states whose label is not simply their id in words. */
const IRREGULAR_LABELS: Record<string, string> = {
  hot_greasy: 'Hot and greasy',
  fast_corner_tight: 'Pushes in fast corners',
  fast_corner_loose: 'Loose in fast corners',
};

function getDefaultLabel(id: string): string {
  return IRREGULAR_LABELS[id] ?? formatIdentifier(id);
}

/** Every phase starts with `loose`, `tight` and `good`. `labels` renames chips in the words of the class. */
export function defineHandlingChips(
  extraChipIds: Record<CornerPhase, string[]>,
  labels: Record<string, string> = {},
): ClassTemplate['handlingChips'] {
  const listChips = (phase: CornerPhase) =>
    ['loose', 'tight', 'good', ...extraChipIds[phase]].map((id) => ({
      id,
      label: labels[id] ?? getDefaultLabel(id),
    }));
  return { entry: listChips('entry'), middle: listChips('middle'), exit: listChips('exit') };
}

export function defineTrackStates(ids: string[]): LabeledOption[] {
  return ids.map((id) => ({ id, label: getDefaultLabel(id) }));
}

function getOptionLabel(options: LabeledOption[], id: string): string {
  return options.find((option) => option.id === id)?.label ?? formatIdentifier(id);
}

export function getChipLabel(template: ClassTemplate, phase: CornerPhase, chipId: string): string {
  return getOptionLabel(template.handlingChips[phase], chipId);
}

export function getTrackStateLabel(template: ClassTemplate, trackStateId: string): string {
  return getOptionLabel(template.trackStates, trackStateId);
}
