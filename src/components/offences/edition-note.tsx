import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { CATALOGUE_EDITION } from '@/data/offences/edition';
import { formatDate } from '@/lib/format';

export function EditionNote() {
  const { t } = useTranslation();
  return (
    <Text variant="caption">
      {t('offences.edition', { number: CATALOGUE_EDITION.number, date: formatDate(CATALOGUE_EDITION.date) })}
    </Text>
  );
}
