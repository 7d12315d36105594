import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list';
import { formatTime } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';

interface DeparturesRowProps {
  scene: AddressRef;
  /** When set, the departures since this instant are listed: those that a suspect could have reached. */
  since: string | null;
}

export function DeparturesRow({ scene: { lat, lng, label }, since }: DeparturesRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={BusFront}
      title={t(since === null ? 'operations.locations.departures' : 'operations.locations.escapeDepartures')}
      subtitle={
        since === null
          ? t('operations.locations.departuresHint')
          : t('operations.locations.escapeDeparturesHint', { time: formatTime(since) })
      }
      onPress={() =>
        router.push({
          pathname: '/departures',
          params: since === null ? { lat, lng, label } : { lat, lng, label, since },
        })
      }
    />
  );
}
