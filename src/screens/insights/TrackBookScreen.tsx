import { filterTracks } from '@crossweight/core/tracks/trackNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent } from '../../components/common/FixedContent';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { listTrackBookEntries, type TrackBookEntry } from '../../db/tracks/trackList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { describeTrackEntry } from '../../i18n/raceDetails';
import type { ScreenProps } from '../../navigation/types';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_COUNT = 7;

export function TrackBookScreen({ route }: ScreenProps<'TrackBook'>) {
  const { t } = useTranslation('insights');
  const today = useToday();
  const query = useLiveQuery(['vehicles', 'weekends', 'sessions'], listTrackBookEntries, today);
  const vehicleId = route.params?.vehicleId;
  const entries = query.data?.filter((entry) => !vehicleId || entry.vehicleId === vehicleId) ?? [];
  return (
    <ScreenLayout title={t('tracks.title')} subtitle={vehicleId && entries[0]?.vehicleName}>
      <QueryView query={query}>{() => <TrackList entries={entries} today={today} />}</QueryView>
    </ScreenLayout>
  );
}

function TrackList({ entries, today }: { entries: TrackBookEntry[]; today: string }) {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const matches = filterTracks(entries, text);
  if (entries.length === 0) {
    return <MessageView icon="map-outline" title={t('tracks.empty.title')} message={t('tracks.empty.message')} />;
  }
  return (
    <>
      {(entries.length >= MIN_SEARCHABLE_COUNT || text !== '') && (
        <FixedContent>
          <SearchField label={t('tracks.find')} value={text} onChangeText={setText} />
        </FixedContent>
      )}
      <ScrollContent>
        {matches.length === 0 ? (
          <MessageView icon="search" title={t('tracks.noMatch.title')} message={t('tracks.noMatch.message')} />
        ) : (
          <RowGroup>
            {matches.map((entry) => (
              <ListRow
                key={entry.vehicleId + entry.trackKey}
                title={entry.track}
                subtitle={describeTrackEntry(entry, today)}
                onPress={() => navigation.navigate('TrackDetail', { track: entry.track, vehicleId: entry.vehicleId })}
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </>
  );
}
