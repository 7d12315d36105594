import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDuration, formatTime } from '@/lib/format';
import { getTravelDurationMs } from '@/models/operations/lifecycle';

import type { GuidancePanelProps } from './guidance-panel';
import { PanelLayout } from './panel-layout';

export function SceneView(props: GuidancePanelProps) {
  const { t } = useTranslation();
  const { arrivedAt } = props.operation;
  const travelDurationMs = getTravelDurationMs(props.operation);
  const title = t('navigation.guidance.onScene');

  return (
    <PanelLayout
      {...props}
      renderSymbol={(size) => (
        <View className="items-center justify-center rounded-full bg-on-scene" style={{ width: size, height: size }}>
          <Icon as={Flag} size={size / 2} color="panel" />
        </View>
      )}
      summary={title}
      footer={
        travelDurationMs === null ? null : (
          <Text isTabular className="text-on-panel-muted">
            {t('navigation.guidance.travelDuration', { duration: formatDuration(travelDurationMs) })}
          </Text>
        )
      }
    >
      <Text variant="title" role="heading" className="text-on-panel">
        {title}
      </Text>
      {arrivedAt === null ? null : (
        <Text isTabular className="text-on-panel-muted">
          {t('navigation.guidance.arrivedAt', { time: formatTime(arrivedAt) })}
        </Text>
      )}
    </PanelLayout>
  );
}
