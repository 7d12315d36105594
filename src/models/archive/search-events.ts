import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import {
  describeSightingHeading,
  getSectorName,
  type SearchLog,
  type Sector,
} from '@/models/navigation/search-area/search';

import type { TimelineEvent } from './timeline';

/** The sectors of one division share their creation time. */
function listDivisionEvents(sectors: Sector[]): TimelineEvent[] {
  return [...new Set(sectors.map(({ createdAt }) => createdAt))].map((at) => ({
    at,
    kind: 'search',
    title: t('archive.timeline.division'),
    text: sectors
      .filter(({ createdAt }) => createdAt === at)
      .map(({ title }) => title)
      .join(', '),
  }));
}

/** Leaves out assignments, which the timeline already has as vehicle tasks. */
function listSectorEvents(sector: Sector): TimelineEvent[] {
  return sector.changes.flatMap(({ status, callSign, changedAt }): TimelineEvent[] =>
    status === 'assigned'
      ? []
      : [
          {
            at: changedAt,
            kind: 'search',
            title: t(`archive.timeline.sectors.${status}`),
            text: joinDetails(getSectorName(sector), callSign),
          },
        ],
  );
}

export function listSearchEvents({ sightings, sectors }: SearchLog): TimelineEvent[] {
  const sightingEvents = sightings.map((sighting): TimelineEvent => ({
    at: sighting.seenAt,
    isReported: true,
    kind: 'search',
    title: t('archive.timeline.sighting'),
    text: joinDetails(sighting.label, describeSightingHeading(sighting)),
  }));
  return [...sightingEvents, ...listDivisionEvents(sectors), ...sectors.flatMap(listSectorEvents)];
}
