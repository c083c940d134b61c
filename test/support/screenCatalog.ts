import type { RecordToSave } from '../../src/db/database';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The URL of every signed-in screen, by route name, for the output of `generateDemoRecords`. */
export function listScreenUrls(records: RecordToSave[], shareCode = 'ACDEFGHJ'): [routeName: string, url: string][] {
  const findId = (type: RecordToSave['type']) => records.find((record) => record.type === type)!.id;
  const [vehicleId, baseSetupId, partId, eventId] = [
    findId('vehicle'),
    findId('setup'),
    findId('part'),
    findId('scheduleEvent'),
  ];
  const weekend = records
    .filter((record) => record.type === 'weekend')
    .findLast(({ data }) => data.vehicleId === vehicleId)!;
  const [, previousSession, session] = records
    .filter((record) => record.type === 'session')
    .filter(({ data }) => data.weekendId === weekend.id);
  const { setupId } = session.data;

  return [
    ['Garage', 'garage'],
    ['VehicleDetail', `garage/vehicle/${vehicleId}`],
    ['VehicleForm', `vehicle-form?vehicleId=${vehicleId}`],
    ['StartRacing', `vehicle/${vehicleId}/start-racing`],
    ['SetupEditor', `setup/${vehicleId}/${baseSetupId}`],
    ['Weekends', 'weekends'],
    ['WeekendDetail', `weekends/weekend/${weekend.id}`],
    ['WeekendForm', `weekend-form?vehicleId=${vehicleId}&track=${encodeURIComponent(weekend.data.track)}`],
    ['Session', `session/${session.id}`],
    ['Session', `session/${session.id}?tab=feedback`],
    ['Session', `session/${session.id}?tab=timing`],
    ['SessionReadings', `session/${session.id}/readings`],
    ['TimingUpload', `session/${session.id}/upload`],
    ['TimingReview', `upload/${UNKNOWN_ID}`],
    ['LapEditor', `session/${session.id}/laps`],
    ['Assist', `assist/${setupId}`],
    ['AssistHistory', `assist-history/${vehicleId}`],
    ['TuningGuide', `guide/${setupId}`],
    ['TuningTopic', `guide/${setupId}/loose-entry`],
    ['Compare', `compare?leftSetupId=${previousSession.data.setupId}&rightSetupId=${setupId}`],
    ['EventReview', `review/${weekend.id}`],
    ['TrackBook', 'garage/track-book'],
    ['TrackDetail', `garage/track/${vehicleId}?track=${encodeURIComponent(weekend.data.track)}`],
    ['FieldHistory', `history/${vehicleId}/cold_pressure_rr`],
    ['Search', 'search'],
    ['ShareSetup', `share-setup/${baseSetupId}`],
    ['ShareCode', `share/${shareCode}`],
    ['EnterShareCode', 'enter-code'],
    ['SharedSetup', `shared/${shareCode}`],
    ['CompareShared', `shared/${shareCode}/compare`],
    ['MyShares', 'my-shares'],
    ['Parts', 'garage/parts'],
    ['PartDetail', `part/${partId}`],
    ['PartForm', `part-form?partId=${partId}`],
    ['PartAction', `part/${partId}/move`],
    ['PartUsage', `part/${partId}/usage`],
    ['Schedule', 'schedule'],
    ['EventDetail', `event/${eventId}`],
    ['EventForm', 'event-form'],
    ['Account', 'account'],
    ['ChangePassword', 'change-password'],
    ['Privacy', 'privacy'],
    ['ExportData', 'account/export'],
    ['RejectedRecords', 'sync/rejected'],
    ['ReplacedVersions', 'sync/replaced'],
    ['ReplacedVersion', `sync/replaced/${UNKNOWN_ID}`],
  ].map(([routeName, path]) => [routeName, `/app/${path}`]);
}
