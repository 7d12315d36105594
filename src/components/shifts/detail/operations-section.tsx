import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/common/query-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useShiftOperations } from '@/hooks/shifts/use-shift-queries';
import { formatDistance, formatTime, joinDetails } from '@/lib/format';
import type { Operation } from '@/models/operations/operation';
import { formatHours } from '@/models/shifts/labels';
import { getWorkedMinutes, isRunning, type Shift } from '@/models/shifts/shift';

import { KeyFigures } from '../parts/key-figures';

function openOperation({ id, status }: Operation): void {
  router.navigate(status === 'closed' ? `/operations/${id}/log` : '/operations/active');
}

interface OperationsSectionProps {
  shift: Shift;
}

export function OperationsSection({ shift }: OperationsSectionProps) {
  const { t } = useTranslation();
  const query = useShiftOperations(shift);
  const durationFigures = isRunning(shift)
    ? []
    : [{ label: t('shifts.detail.duration'), value: formatHours(getWorkedMinutes(shift)) }];

  // Operations are listed for a shift that was never started too, since many users only keep the plan.
  if (query.isPending || (!shift.actualStart && !query.data?.operations.length)) {
    return null;
  }
  return (
    <Section title={t('shifts.detail.summary')}>
      <QueryState query={query}>
        {({ operations, distanceMeters }) => (
          <ListGroup>
            <View className="py-3">
              <KeyFigures
                figures={[
                  ...durationFigures,
                  { label: t('shifts.detail.operations'), value: String(operations.length) },
                  { label: t('shifts.detail.distance'), value: formatDistance(distanceMeters) },
                ]}
              />
            </View>
            {operations.length === 0 ? (
              <Text variant="secondary" className="py-3">
                {t('shifts.detail.noOperations')}
              </Text>
            ) : null}
            {operations.map((operation) => (
              <ListRow
                key={operation.id}
                icon={Siren}
                title={operation.address.label}
                subtitle={joinDetails(
                  formatTime(operation.startedAt),
                  operation.reason,
                  formatDistance(operation.distanceMeters),
                )}
                onPress={() => openOperation(operation)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Section>
  );
}
