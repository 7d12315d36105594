import type { SectionProps } from '../controls';

export function NavigationSection({ app }: SectionProps) {
  return null;
}
