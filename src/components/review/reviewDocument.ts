import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { formatLapGap } from '@crossweight/core/laps/formatLapTime';
import { buildPrintDocument, html, type Html } from '@crossweight/core/printing/html';
import { getClassName } from '@crossweight/core/templates/catalog';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { palettes } from '../../theme/palettes';
import { buildReviewContent, type ReviewStep } from './reviewContent';

/** A printed page outlives the season, so its dates always include the year. */
const DISTANT_DATE = '9999-01-01';

const STYLES = `
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 12pt 0 2pt; color: ${palettes.light.muted}; font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
  h3 { flex: 1; margin: 0; font-size: 12pt; }
  p { margin: 2pt 0; white-space: pre-wrap; }
  section { padding: 7pt 0; border-top: 0.5pt solid ${palettes.light.muted}; break-inside: avoid; }
  header { display: flex; gap: 10pt; align-items: baseline; }
  .metrics { display: flex; gap: 32pt; margin-bottom: 12pt; }
  .number { font-size: 14pt; font-weight: 800; font-variant-numeric: tabular-nums; }
  .muted, .trackChanged { color: ${palettes.light.muted}; }
  .faster { color: ${palettes.light.positive}; }
  .slower { color: ${palettes.light.negative}; }
`;

function renderStep({ dayHeading, name, gap, bestLap, origin, changes, outcome, ratings, comment }: ReviewStep): Html {
  const gapText =
    gap &&
    joinDetails(formatLapGap(gap.gapMs), gap.verdict === 'trackChanged' && i18n.t('insights:review.trackChanged'));
  return html`
    ${dayHeading && html`<h2>${dayHeading}</h2>`}
    <section>
      <header>
        <h3>${name}</h3>
        <span class="${gap?.verdict}">${gapText}</span>
        <span class="number">${bestLap}</span>
      </header>
      <p class="muted">${origin}</p>
      ${changes.map(({ description, note }) => html`<p><b>${description}</b> ${note}</p>`)}
      <p class="muted">${joinDetails(outcome, ratings)}</p>
      <p>${comment}</p>
    </section>
  `;
}

export function buildReviewDocument(timeline: SessionTimeline, preferences: UnitPreferences): string {
  const { weekend, vehicle } = timeline;
  const { metrics, steps, notes } = buildReviewContent(timeline, preferences);
  const dates = formatDateRange(weekend.startDate, weekend.endDate, DISTANT_DATE);
  const metricBlocks = metrics
    .filter(({ value }) => value !== null)
    .map(
      ({ label, value, unit }) =>
        html`<div>
          <h2>${label}</h2>
          <span class="number">${value}</span> ${unit}
        </div>`,
    );
  const noteBlocks = [...notes, { label: i18n.t('insights:whatWorked'), text: weekend.reviewNote }].map(
    ({ label, text }) =>
      html`<h2>${label}</h2>
        <p>${text}</p>`,
  );
  const body = html`
    <h1>${weekend.track}</h1>
    <p class="muted">${joinDetails(dates, vehicle.name, getClassName(vehicle.templateId))}</p>
    <div class="metrics">${metricBlocks}</div>
    ${steps.map(renderStep)} ${noteBlocks}
  `;
  return buildPrintDocument({ title: joinDetails(weekend.track, dates), styles: STYLES, body });
}
