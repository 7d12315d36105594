import type { SectionProps } from '../controls';

export function RegionSection({ app }: SectionProps) {
  return null;
}
