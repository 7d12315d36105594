import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useStopwatchText } from '@/hooks/operations/use-log-clock';
import type { Operation } from '@/models/operations/operation';

import type { GuidancePanelProps } from './guidance-panel';

export function Stopwatch({ operation, isCompact }: { operation: Operation; isCompact?: boolean }) {
  const { t } = useTranslation();
  const time = useStopwatchText(operation.startedAt);
  const isEnRoute = operation.status === 'enRoute';
  const phase = t(isEnRoute ? 'navigation.guidance.enRoute' : 'navigation.guidance.operation');
  return <Badge tone={isEnRoute ? 'accent' : 'success'} label={isCompact ? time : `${phase} ${time}`} />;
}

interface PanelLayoutProps extends GuidancePanelProps {
  renderSymbol(size: number): ReactNode;
  /** The single line of the compact panel. */
  summary: string;
  children: ReactNode;
  /** A second row, which ends with the stopwatch. */
  footer?: ReactNode;
}

/** The frame that all states of the guidance panel share. */
export function PanelLayout(props: PanelLayoutProps) {
  const { operation, leading, isCompact, renderSymbol, summary, children, footer } = props;
  const leadingSlot = leading ? <View className="-my-2 -mr-2 -ml-3">{leading}</View> : null;

  return isCompact ? (
    <View className="min-h-12 flex-row items-center gap-3 px-4 py-2">
      {leadingSlot}
      {renderSymbol(24)}
      <Text variant="strong" isTabular numberOfLines={1} className="flex-1 text-on-panel">
        {summary}
      </Text>
      <Stopwatch isCompact operation={operation} />
    </View>
  ) : (
    <View className="gap-2 px-4 pt-2 pb-3">
      <View className="min-h-14 flex-row items-center gap-3">
        {leadingSlot}
        {renderSymbol(48)}
        <View className="flex-1">{children}</View>
      </View>
      {footer ? (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">{footer}</View>
          <Stopwatch operation={operation} />
        </View>
      ) : null}
    </View>
  );
}
