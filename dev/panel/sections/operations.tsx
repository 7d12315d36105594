import type { SectionProps } from '../controls';

export function OperationSection({ app }: SectionProps) {
  return null;
}
