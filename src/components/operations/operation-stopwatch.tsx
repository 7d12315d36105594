import { Text, type TextProps } from '@/components/ui/text';
import { useStopwatchText } from '@/hooks/operations/use-log-clock';

interface OperationStopwatchProps extends TextProps {
  startedAt: string;
}

export function OperationStopwatch({ startedAt, ...textProps }: OperationStopwatchProps) {
  return (
    <Text isTabular {...textProps}>
      {useStopwatchText(startedAt)}
    </Text>
  );
}
