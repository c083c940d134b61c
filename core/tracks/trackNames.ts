import { deriveTrackKey } from './trackKey';

export interface TrackName {
  /** As spelled at the latest visit. */
  track: string;
  trackKey: string;
}

/** The tracks whose name contains `text`: those that start with it first, otherwise in their given order. */
export function filterTracks<Track extends TrackName>(tracks: Track[], text: string): Track[] {
  const typedKey = deriveTrackKey(text);
  return [
    ...tracks.filter(({ trackKey }) => trackKey.startsWith(typedKey)),
    ...tracks.filter(({ trackKey }) => trackKey.indexOf(typedKey) > 0),
  ];
}
