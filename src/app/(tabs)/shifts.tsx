import { Screen } from '@/components/common/screen';
import { t } from '@/lib/i18n';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function ShiftCalendarRoute() {
  return (
    <Screen isTabRoot title={t('common.tabs.shifts')}>
      {null}
    </Screen>
  );
}
