import { filterTracks } from '@crossweight/core/tracks/trackNames';
import { useTranslation } from 'react-i18next';
import { listTrackNames } from '../../db/tracks/trackList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';

const MAX_SUGGESTION_COUNT = 6;

/** Completes `text` from the notebook's track names; lists the recent ones while it is empty. */
export function TrackSuggestions({ text, onSelect }: { text: string; onSelect: (track: string) => unknown }) {
  const { t } = useTranslation('insights');
  const { data: trackNames = [] } = useLiveQuery(['weekends'], listTrackNames);
  const suggestions = filterTracks(trackNames, text)
    .filter(({ track }) => track !== text)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ChipGroup label={t('tracks.suggestions')} scrolls>
      {suggestions.map(({ track, trackKey }) => (
        <ChoiceChip
          key={trackKey}
          role="button"
          icon="location-outline"
          label={track}
          onPress={() => onSelect(track)}
        />
      ))}
    </ChipGroup>
  );
}
