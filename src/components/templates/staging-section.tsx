import Car from 'lucide-react-native/icons/car';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PromptDialog } from '@/components/common/prompt-dialog';
import { AppMap } from '@/components/maps/app-map';
import { formatOffset } from '@/components/maps/format-offset';
import { StagingMapOverlay } from '@/components/templates/staging-map-overlay';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import type { AddressRef } from '@/models/addresses/address-ref';
import { getEnclosingBounds } from '@/models/maps/coordinates';
import { MAX_SHAPE_LABEL_LENGTH } from '@/models/maps/map-shape';
import { type StagingPosition, toStagingShapes } from '@/models/templates/location-template';

interface StagingSectionProps {
  address: AddressRef | null;
  positions: StagingPosition[];
  onChange(positions: StagingPosition[]): void;
}

export function StagingSection({ address, positions, onChange }: StagingSectionProps) {
  const { t } = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [renamedIndex, setRenamedIndex] = useState<number | null>(null);

  if (address === null) {
    return (
      <Section title={t('templates.staging.title')} footnote={t('templates.staging.needsAddress')}>
        {null}
      </Section>
    );
  }

  function handleRename(label: string): void {
    onChange(positions.map((position, index) => (index === renamedIndex ? { ...position, label } : position)));
    setRenamedIndex(null);
  }

  function openMap(): void {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  return (
    <Section title={t('templates.staging.title')}>
      <Card className="h-48 p-0">
        <AppMap
          isInteractive={false}
          camera={{ bounds: getEnclosingBounds([address, ...positions]), maxZoom: 16 }}
          incident={address}
          shapes={toStagingShapes(positions)}
        />
      </Card>
      {positions.length === 0 ? null : (
        <ListGroup>
          {positions.map((position, index) => (
            <ListRow
              key={index}
              icon={Car}
              title={position.label}
              subtitle={formatOffset(address, position)}
              trailing={
                <View className="-mr-3 flex-row">
                  <IconButton
                    icon={Pencil}
                    color="muted"
                    label={t('templates.staging.renameNamed', { label: position.label })}
                    onPress={() => setRenamedIndex(index)}
                  />
                  <IconButton
                    icon={X}
                    color="muted"
                    label={t('templates.staging.removeNamed', { label: position.label })}
                    onPress={() => onChange(positions.filter((other) => other !== position))}
                  />
                </View>
              }
            />
          ))}
        </ListGroup>
      )}
      <Button variant="secondary" icon={MapPinPlus} label={t('templates.staging.add')} onPress={openMap} />
      {isMapOpen ? (
        <StagingMapOverlay
          address={address}
          positions={positions}
          onChange={onChange}
          onClose={() => setIsMapOpen(false)}
        />
      ) : null}
      <PromptDialog
        isOpen={renamedIndex !== null}
        title={t('templates.staging.rename')}
        field={{ label: t('templates.staging.label'), maxLength: MAX_SHAPE_LABEL_LENGTH, selectTextOnFocus: true }}
        initialText={renamedIndex === null ? '' : positions[renamedIndex].label}
        confirmLabel={t('common.actions.apply')}
        findError={(label) => (label ? null : t('templates.errors.labelMissing'))}
        onSubmit={handleRename}
        onCancel={() => setRenamedIndex(null)}
      />
    </Section>
  );
}
