import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDuration, formatTime } from '@/lib/format';
import { getTravelDurationMs } from '@/models/operations/lifecycle';

import type { GuidancePanelProps } from './guidance-panel';
import { PanelLayout, Stopwatch } from './panel-layout';

/** On a narrower phone, the title and the stopwatch need the whole row. */
const MIN_WIDTH_FOR_SYMBOL = 375;

function SceneSymbol({ size }: { size: number }) {
  return (
    <View className="rounded-full bg-on-scene" style={{ padding: size / 5 }}>
      <Icon as={Flag} size={size * 0.45} color="panel" />
    </View>
  );
}

export function SceneView(props: GuidancePanelProps) {
  const { t } = useTranslation();
  const hasSymbol = useSafeAreaFrame().width >= MIN_WIDTH_FOR_SYMBOL;
  const { arrivedAt } = props.operation;
  const travelDurationMs = getTravelDurationMs(props.operation);
  const title = t('navigation.guidance.onScene');

  return (
    <PanelLayout {...props} renderSymbol={(size) => (hasSymbol ? <SceneSymbol size={size} /> : null)} summary={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" className="text-xl font-bold text-on-panel">
          {title}
        </Text>
        <Stopwatch operation={props.operation} />
      </View>
      {arrivedAt === null || travelDurationMs === null ? null : (
        <Text variant="secondary" isTabular className="text-on-panel-muted">
          {t('navigation.guidance.arrivedAt', {
            time: formatTime(arrivedAt),
            duration: formatDuration(travelDurationMs),
          })}
        </Text>
      )}
    </PanelLayout>
  );
}
