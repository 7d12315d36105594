import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Overlay } from '@/components/common/overlay';
import { Screen } from '@/components/common/screen';
import { AppMap } from '@/components/maps/app-map';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useShowToast } from '@/hooks/use-app';
import type { AddressRef } from '@/models/addresses/address-ref';
import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import {
  addStagingPosition,
  MAX_STAGING_POSITION_COUNT,
  type StagingPosition,
  toStagingShapes,
} from '@/models/templates/location-template';

interface StagingMapOverlayProps {
  address: AddressRef;
  positions: StagingPosition[];
  onChange(positions: StagingPosition[]): void;
  onClose(): void;
}

/** A full-screen map on which each tap adds a staging position. Inside the form, its gestures would compete with scrolling. */
export function StagingMapOverlay({ address, positions, onChange, onClose }: StagingMapOverlayProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [initialPositions] = useState(positions);

  function handlePress(point: Coordinates): void {
    if (positions.length < MAX_STAGING_POSITION_COUNT) {
      onChange(addStagingPosition(positions, point));
    } else {
      showToast({ message: t('templates.staging.limitReached', { count: MAX_STAGING_POSITION_COUNT }), isError: true });
    }
  }

  const undoButton = (
    <IconButton
      icon={Undo2}
      label={t('common.actions.undo')}
      isDisabled={positions.length === initialPositions.length}
      onPress={() => onChange(positions.slice(0, -1))}
    />
  );

  return (
    <Overlay title={t('templates.staging.title')} onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('templates.staging.title')}
        className="absolute top-0 right-0 bottom-0 left-0"
      >
        <Screen
          title={t('templates.staging.title')}
          isScrollable={false}
          headerActions={undoButton}
          footer={<Button size="large" label={t('common.actions.done')} onPress={onClose} />}
          onBack={onClose}
        >
          <Text variant="secondary" className="px-4 pb-3">
            {t('templates.staging.hint')}
          </Text>
          <AppMap
            camera={{ bounds: getEnclosingBounds([address, ...initialPositions]), maxZoom: 16 }}
            incident={address}
            shapes={toStagingShapes(positions)}
            onPress={handlePress}
          />
        </Screen>
      </View>
    </Overlay>
  );
}
