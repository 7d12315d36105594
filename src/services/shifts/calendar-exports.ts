import { UserError } from '@/lib/errors';
import { buildFileName } from '@/lib/file-name';
import { t } from '@/lib/i18n';
import type { DateRange, IsoMonth } from '@/models/shifts/date-range';
import { formatIcs } from '@/models/shifts/ics';
import { formatMonth } from '@/models/shifts/labels';
import { getWorkedRange } from '@/models/shifts/shift';
import type { DocumentServices } from '@/services/documents';
import type { ServiceContext } from '@/services/service-context';
import { shareBytes } from '@/services/share-file';

import type { CalendarQueries } from './calendar-queries';
import { loadCalendar } from './load-calendar';
import { buildStatementCsv } from './statement-csv';
import { buildStatementBlocks } from './statement-pdf';

/** Each export opens the share sheet. */
export interface CalendarExports {
  exportStatementPdf(month: IsoMonth): Promise<void>;
  exportStatementCsv(month: IsoMonth): Promise<void>;
  exportIcs(range: DateRange): Promise<void>;
}

export function createCalendarExports(
  context: ServiceContext & { documents: DocumentServices },
  queries: CalendarQueries,
): CalendarExports {
  function shareText(text: string, fileName: string, mimeType: string): Promise<void> {
    return shareBytes(context, new TextEncoder().encode(text), { fileName, mimeType });
  }

  return {
    async exportStatementPdf(month) {
      const title = t('shifts.statement.title');
      const blocks = buildStatementBlocks(await queries.getMonth(month));
      await context.documents.exportPdf({ title, subtitle: formatMonth(month), fileName: `${title} ${month}`, blocks });
    },

    async exportStatementCsv(month) {
      const fileName = buildFileName(`${t('shifts.statement.title')} ${month}`, 'csv');
      await shareText(buildStatementCsv(await queries.getMonth(month)), fileName, 'text/csv');
    },

    async exportIcs(range) {
      const { days } = await loadCalendar(context.database, range);
      const shifts = days.flatMap((day) => day.shifts);
      if (!shifts.some(getWorkedRange)) {
        throw new UserError(
          `no shift from ${range.firstDate} to ${range.lastDate}`,
          t('shifts.errors.nothingToExport'),
        );
      }
      const fileName = buildFileName(`${t('common.tabs.shifts')} ${range.firstDate}`, 'ics');
      await shareText(formatIcs(shifts, context.clock.getNow().toISOString()), fileName, 'text/calendar');
    },
  };
}
