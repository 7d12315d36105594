import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Measures } from '@/models/offences/search/measures';

interface SpeedNoteProps {
  measures: Measures;
}

/** Shows how the speeds in a query were read, because the limit may be an assumed one. */
export function SpeedNote({ measures: { excess, speedLimit } }: SpeedNoteProps) {
  const { t } = useTranslation();
  const calculation =
    speedLimit === undefined
      ? t('offences.search.excess', { excess })
      : t('offences.search.excessOverLimit', { excess, speedLimit });
  return (
    <Text variant="secondary" className="-mt-2">
      {excess === undefined ? t('offences.search.limitMissing') : calculation}
    </Text>
  );
}
