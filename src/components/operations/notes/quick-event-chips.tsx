import Ambulance from 'lucide-react-native/icons/ambulance';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';

import { useOperationView } from '@/components/operations/active/view-state';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useShowToast } from '@/hooks/use-app';
import { getBerlinTime } from '@/lib/berlin-time';
import { QUICK_EVENT_KINDS, type QuickEventKind } from '@/models/operations/event';

const EVENT_ICONS = {
  arrest: Lock,
  caution: MessageSquareWarning,
  search: ScanSearch,
  find: PackageSearch,
  ambulanceRequested: Ambulance,
};

interface QuickEventChipsProps {
  operationId: string;
}

export function QuickEventChips({ operationId }: QuickEventChipsProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Below the map, further rows would hide the fields and lie under the toast.
  const { isExpanded } = useOperationView();
  const removeEvent = useOperationCommand((operations, eventId: string) =>
    operations.removeEvent(operationId, eventId),
  );
  const logEvent = useOperationCommand(
    (operations, kind: QuickEventKind) => operations.logEvent(operationId, kind),
    ({ id, kind, occurredAt }) =>
      showToast({
        message: t('operations.events.logged', {
          name: t(`operations.events.kinds.${kind}`),
          time: getBerlinTime(occurredAt),
        }),
        action: { label: t('common.actions.undo'), onPress: () => removeEvent.run(id) },
      }),
  );

  return (
    <ChipRow isScrollable={!isExpanded}>
      {QUICK_EVENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          icon={EVENT_ICONS[kind]}
          label={t(`operations.events.kinds.${kind}`)}
          accessibilityLabel={t('operations.events.log', { name: t(`operations.events.kinds.${kind}`) })}
          onPress={() => logEvent.run(kind)}
        />
      ))}
    </ChipRow>
  );
}
