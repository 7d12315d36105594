import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useEditShift } from '@/hooks/shifts/use-edit-shift';
import { useDependencies } from '@/hooks/use-app';
import { getCounterLabel } from '@/models/shifts/labels';
import type { Shift } from '@/models/shifts/shift';
import { addToCounter } from '@/models/shifts/shift-edits';

interface CountersSectionProps {
  shift: Shift;
  counterKeys: string[];
}

export function CountersSection({ shift, counterKeys }: CountersSectionProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const editShift = useEditShift();
  const pressCount = useRef(0);

  function handlePress(key: string, increment: number): void {
    // Rapid presses must all count, so each one gets its own editKey.
    pressCount.current += 1;
    haptics.playFeedback('selection');
    editShift({
      shiftId: shift.id,
      editKey: `counter/${pressCount.current}`,
      edit: (stored) => addToCounter(stored, key, increment),
    });
  }

  return (
    <Section title={t('shifts.detail.counters')}>
      <ListGroup>
        {counterKeys.map((key) => {
          const name = getCounterLabel(key);
          const count = shift.counters.find((counter) => counter.key === key)?.count ?? 0;
          return (
            <View key={key} className="flex-row flex-wrap items-center justify-end gap-1 py-2">
              <Text className="shrink grow">{name}</Text>
              <View className="flex-row items-center">
                <IconButton
                  icon={Minus}
                  variant="inset"
                  label={t('shifts.detail.decrement', { name })}
                  isDisabled={count === 0}
                  onPress={() => handlePress(key, -1)}
                />
                <Text
                  variant="heading"
                  isTabular
                  role="status"
                  aria-label={`${name}: ${count}`}
                  className="min-w-9 text-center"
                >
                  {count}
                </Text>
                <IconButton
                  icon={Plus}
                  variant="inset"
                  label={t('shifts.detail.increment', { name })}
                  onPress={() => handlePress(key, 1)}
                />
              </View>
            </View>
          );
        })}
        <ListRow title={t('shifts.detail.editCounters')} onPress={() => router.navigate('/shifts/counters')} />
      </ListGroup>
    </Section>
  );
}
