import { foldText } from '../search/foldText';

/** Two track names are the same track when their keys are equal: letter case, accents and spacing are ignored. */
export function deriveTrackKey(trackName: string): string {
  return foldText(trackName).replace(/\s/g, '');
}

export function isSameTrack(firstName: string, secondName: string): boolean {
  return deriveTrackKey(firstName) === deriveTrackKey(secondName);
}
