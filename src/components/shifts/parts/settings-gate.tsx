import type { ReactNode } from 'react';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { useCalendarSettings } from '@/hooks/shifts/use-shift-queries';
import type { CalendarSettings } from '@/models/shifts/calendar';

interface SettingsGateProps {
  title: string;
  /** Renders a whole Screen. */
  children(settings: CalendarSettings): ReactNode;
}

/** Shows the loading or error state until a form can take its initial values from the calendar settings. */
export function SettingsGate({ title, children }: SettingsGateProps) {
  const query = useCalendarSettings();
  // Cached settings may predate the last save, so the form waits for the first fresh result.
  return query.data && query.isFetchedAfterMount ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
