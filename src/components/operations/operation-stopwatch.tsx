import { Text, type TextProps } from '@/components/ui/text';
import { useLoggedNowMs } from '@/hooks/operations/use-logged-now';
import { formatStopwatch } from '@/lib/format';

interface OperationStopwatchProps extends TextProps {
  startedAt: string;
}

export function OperationStopwatch({ startedAt, ...textProps }: OperationStopwatchProps) {
  const elapsedMs = Math.max(0, useLoggedNowMs() - Date.parse(startedAt));
  return (
    <Text isTabular {...textProps}>
      {formatStopwatch(elapsedMs)}
    </Text>
  );
}
