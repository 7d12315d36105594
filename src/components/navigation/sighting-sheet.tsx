import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { MINUTE_MS } from '@/lib/berlin-time';
import type { AddressRef } from '@/models/addresses/address-ref';

import { DirectionPicker } from './direction-picker';

const MINUTES_AGO_OPTIONS = [0, 1, 2, 3, 5, 10];

interface SightingSheetProps {
  operationId: string;
  address: AddressRef;
  onClose(): void;
}

export function SightingSheet({ operationId, address, onClose }: SightingSheetProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { navigation } = useServices();
  const [minutesAgo, setMinutesAgo] = useState(0);
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  function saveSighting(): Promise<void> {
    const seenAt = new Date(clock.getNow().getTime() - minutesAgo * MINUTE_MS).toISOString();
    const { label, lat, lng } = address;
    return navigation.addSighting(operationId, { label, lat, lng, seenAt, headingDegrees });
  }
  const save = useCommand(saveSighting, { onSuccess: onClose });

  return (
    <Sheet isOpen title={t('navigation.sightings.sheetTitle', { label: address.label })} onClose={onClose}>
      <Section title={t('navigation.sightings.time')}>
        <ChipRow>
          {MINUTES_AGO_OPTIONS.map((minutes) => (
            <Chip
              key={minutes}
              label={
                minutes === 0 ? t('navigation.sightings.justNow') : t('navigation.sightings.minutesAgo', { minutes })
              }
              isSelected={minutes === minutesAgo}
              onPress={() => setMinutesAgo(minutes)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('navigation.sightings.direction')}>
        <DirectionPicker headingDegrees={headingDegrees} onChange={setHeadingDegrees} />
      </Section>
      <Button size="large" label={t('navigation.sightings.save')} isLoading={save.isPending} onPress={save.run} />
    </Sheet>
  );
}
