import { formatDate, formatDateRange } from '@crossweight/core/dates/calendarDates';
import { getClassName } from '@crossweight/core/templates/catalog';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import type { SearchResults } from '../../db/search/searchNotebook';
import { describeHandling } from '../../i18n/feedbackSummary';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackEntry, describeTrackState } from '../../i18n/raceDetails';
import type { AppNavigation } from '../../navigation/types';

export type SearchKind = Exclude<keyof SearchResults, 'terms' | 'garage'>;

export interface SearchHit {
  key: string;
  title: string;
  details: string;
  /** The text that the excerpt is taken from. */
  body: string;
  openHit: (navigation: AppNavigation) => void;
}

/** Describes each kind of hit in one shape. The keys are in display order. */
export function describeSearchHits(results: SearchResults, today: string): Record<SearchKind, SearchHit[]> {
  const findVehicle = (vehicleId: string) => results.garage.find(({ id }) => id === vehicleId);
  return {
    tracks: results.tracks.map((entry) => ({
      key: entry.vehicleId + entry.trackKey,
      title: entry.track,
      details: describeTrackEntry(entry, today),
      body: '',
      openHit: (navigation) => navigation.navigate('TrackDetail', { track: entry.track, vehicleId: entry.vehicleId }),
    })),
    vehicles: results.vehicles.map(({ id, name, number, templateId, notes }) => ({
      key: id,
      title: name,
      details: joinDetails(number && `#${number}`, getClassName(templateId)),
      body: notes,
      openHit: (navigation) => navigation.navigate('VehicleDetail', { vehicleId: id }),
    })),
    setups: results.setups.map(({ id, vehicleId, name, note }) => ({
      key: id,
      title: name,
      details: joinDetails(findVehicle(vehicleId)?.name),
      body: note,
      openHit: (navigation) => navigation.navigate('SetupEditor', { vehicleId, setupId: id }),
    })),
    weekends: results.weekends.map((weekend) => ({
      key: weekend.id,
      title: weekend.track,
      details: joinDetails(
        formatDateRange(weekend.startDate, weekend.endDate, today),
        findVehicle(weekend.vehicleId)?.name,
      ),
      body: joinDetails(weekend.reviewNote, weekend.raceDayNotes, weekend.weatherNotes),
      openHit: (navigation) => navigation.navigate('EventReview', { weekendId: weekend.id }),
    })),
    sessions: results.sessions.map((session) => {
      const vehicle = findVehicle(session.vehicleId);
      const template = getTemplate(vehicle?.templateId ?? '');
      return {
        key: session.id,
        title: joinDetails(getSessionName(session), session.track),
        details: joinDetails(formatDate(session.date, today), vehicle?.name),
        body: joinDetails(
          describeTrackState(template, session),
          session.conditions,
          describeHandling(template, session.feedback),
          session.feedback?.text,
          session.setupNote,
          session.adjustmentNotes,
        ),
        openHit: (navigation) => navigation.navigate('Session', { sessionId: session.id }),
      };
    }),
  };
}
