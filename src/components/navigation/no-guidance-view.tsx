import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useGuidance } from '@/hooks/navigation/use-guidance';
import { useDependencies } from '@/hooks/use-app';
import { useOpenUrl } from '@/hooks/use-open-url';
import { getSystemMapsUrl } from '@/models/navigation/guidance/system-maps-url';
import { isGuidanceFailure } from '@/services/navigation/guidance-service';

import type { GuidancePanelProps } from './guidance-panel';
import { PanelLayout } from './panel-layout';

/** Shown until there is a route, and when there can be none. The system maps are always one tap away. */
export function NoGuidanceView(props: GuidancePanelProps) {
  const { t } = useTranslation();
  const { platform } = useDependencies();
  const openUrl = useOpenUrl();
  const status = useGuidance((state) => state.status);
  const hasFailed = isGuidanceFailure(status);
  const pendingText = t(status === 'calculating' ? 'navigation.guidance.calculating' : 'navigation.guidance.locating');
  const title = hasFailed ? t('navigation.guidance.unavailableTitle') : pendingText;

  return (
    <PanelLayout
      {...props}
      renderSymbol={(size) => (
        <Icon as={hasFailed ? RouteOff : LocateFixed} size={Math.min(size, 36)} color="onPanelMuted" />
      )}
      summary={title}
      footer={
        <Pressable
          hitSlop={4}
          onPress={() => openUrl(getSystemMapsUrl(platform, props.operation.address))}
          className="min-h-10 max-w-full justify-center self-start rounded-xl bg-panel-inset px-3 py-1"
        >
          <Text variant="label" className="font-semibold text-on-panel">
            {t('navigation.guidance.openSystemMaps')}
          </Text>
        </Pressable>
      }
    >
      <Text role="status" className="text-xl font-semibold text-on-panel">
        {title}
      </Text>
      {hasFailed ? (
        <Text variant="secondary" className="text-on-panel-muted">
          {t(`navigation.guidance.unavailable.${status}`)}
        </Text>
      ) : null}
    </PanelLayout>
  );
}
