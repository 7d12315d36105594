import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { useLayerSettings } from '@/hooks/maps/use-map-data';

interface LayerButtonProps {
  /** The precinct switch is hidden outside Hamburg. */
  hasPrecincts: boolean;
}

export function LayerButton({ hasPrecincts }: LayerButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [settings, updateSettings] = useLayerSettings();

  return (
    <>
      <IconButton variant="floating" icon={Layers} label={t('maps.layers.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('maps.layers.title')} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label={t('maps.layers.baseStyle')}
          options={[
            { value: 'streets', label: t('maps.layers.streets') },
            { value: 'satellite', label: t('maps.layers.satellite') },
          ]}
          value={settings.isSatellite ? 'satellite' : 'streets'}
          onChange={(value) => updateSettings({ isSatellite: value === 'satellite' })}
        />
        <View>
          <SwitchRow
            title={t('maps.layers.houseNumbers')}
            subtitle={t('maps.layers.houseNumbersHint')}
            value={settings.showsHouseNumbers}
            onChange={(showsHouseNumbers) => updateSettings({ showsHouseNumbers })}
          />
          <SwitchRow
            title={t('maps.layers.kilometreMarkers')}
            value={settings.showsKilometreMarkers}
            onChange={(showsKilometreMarkers) => updateSettings({ showsKilometreMarkers })}
          />
          {hasPrecincts ? (
            <SwitchRow
              title={t('maps.layers.precincts')}
              value={settings.showsPrecincts}
              onChange={(showsPrecincts) => updateSettings({ showsPrecincts })}
            />
          ) : null}
        </View>
      </Sheet>
    </>
  );
}
