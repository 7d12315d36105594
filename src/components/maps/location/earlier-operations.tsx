import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useEarlierOperations } from '@/hooks/maps/use-earlier-operations';
import { formatDateTime, joinDetails } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';

const COLLAPSED_ROW_COUNT = 3;

interface EarlierOperationsProps {
  address: AddressRef;
}

export function EarlierOperations({ address }: EarlierOperationsProps) {
  const { t } = useTranslation();
  const operations = useEarlierOperations(address).data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOperations = isExpanded ? operations : operations.slice(0, COLLAPSED_ROW_COUNT);

  return operations.length === 0 ? null : (
    <Section title={t('maps.location.earlierOperations')}>
      <ListGroup>
        {shownOperations.map(({ id, reason, startedAt, fileRef }) => (
          <ListRow
            key={id}
            icon={Siren}
            title={reason || t('maps.location.operationWithoutReason')}
            subtitle={joinDetails(formatDateTime(startedAt), fileRef)}
            onPress={() => router.push(`/operations/${id}/log`)}
          />
        ))}
        {shownOperations.length < operations.length ? (
          <Button
            variant="link"
            label={t('maps.location.showAllOperations', { count: operations.length })}
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
