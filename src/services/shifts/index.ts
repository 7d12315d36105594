import type { DocumentServices } from '@/services/documents';
import type { NavigationServices } from '@/services/navigation';
import type { OperationServices } from '@/services/operations';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { type CalendarExports, createCalendarExports } from './calendar-exports';
import { type CalendarQueries, createCalendarQueries } from './calendar-queries';
import { createRunningShiftDisplay } from './running-shift-display';
import { createSettingsCommands, type SettingsCommands } from './settings-commands';
import { createShiftCommands, type ShiftCommands } from './shift-commands';
import { loadShiftOperations, type ShiftOperations } from './shift-operations';
import { createShiftTypeCommands, type ShiftTypeCommands } from './shift-type-commands';

export interface ShiftServices
  extends BackgroundService, CalendarQueries, ShiftCommands, ShiftTypeCommands, SettingsCommands, CalendarExports {
  getShiftOperations(shiftId: string): Promise<ShiftOperations>;
}

export function createShiftServices(
  context: ServiceContext & {
    operations: OperationServices;
    navigation: NavigationServices;
    documents: DocumentServices;
  },
): ShiftServices {
  const queries = createCalendarQueries(context);
  const display = createRunningShiftDisplay(context);

  return {
    ...queries,
    ...createShiftCommands(context, display.reloadShift),
    ...createShiftTypeCommands(context),
    ...createSettingsCommands(context),
    ...createCalendarExports(context, queries),
    getShiftOperations: (shiftId) => loadShiftOperations(context, shiftId),
    start: display.start,
    stop: display.stop,
  };
}
