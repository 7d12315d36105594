import Satellite from 'lucide-react-native/icons/satellite';
import Siren from 'lucide-react-native/icons/siren';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { AppMap, type AppMapProps } from '@/components/maps/app-map';
import { EarlierOperations } from '@/components/maps/location/earlier-operations';
import { LocationActions } from '@/components/maps/location/location-actions';
import { LocationHeading } from '@/components/maps/location/location-heading';
import { getPoiName, NearbyPoiSection } from '@/components/maps/location/nearby-poi-section';
import { CreateTemplateButton, TemplateShortcut } from '@/components/maps/location/template-shortcut';
import { MarkerDialog } from '@/components/maps/marker-dialog';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useLayerSettings } from '@/hooks/maps/use-map-data';
import { useNearbyPois } from '@/hooks/maps/use-nearby-pois';
import { useOwnPosition } from '@/hooks/maps/use-own-position';
import { useStartOperation } from '@/hooks/operations/use-start-operation';
import { useTemplates } from '@/hooks/templates/use-templates';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { AddressRef } from '@/models/addresses/address-ref';
import { STREET_ZOOM } from '@/models/maps/camera';
import { getEnclosingBounds } from '@/models/maps/coordinates';
import type { NearbyPoi, PoiKind } from '@/models/maps/poi';
import { matchTemplate, toStagingShapes } from '@/models/templates/location-template';
import type { MarkerInput } from '@/services/maps';

const FITTED_POI_COUNT = 3;

function MapWithPosition(props: AppMapProps) {
  return <AppMap {...props} position={useOwnPosition()} />;
}

function SatelliteButton() {
  const { t } = useTranslation();
  const [{ isSatellite }, updateSettings] = useLayerSettings();
  return (
    <IconButton
      icon={Satellite}
      variant={isSatellite ? 'inset' : 'plain'}
      color={isSatellite ? 'accent' : 'foreground'}
      label={t(isSatellite ? 'maps.location.hideSatellite' : 'maps.location.showSatellite')}
      onPress={() => updateSettings({ isSatellite: !isSatellite })}
    />
  );
}

interface LocationScreenProps {
  address: AddressRef;
  /** The template that the user chose in the search. Without it, the location decides. */
  templateId?: string;
}

export function LocationScreen({ address, templateId }: LocationScreenProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const startOperation = useStartOperation();
  const templates = useTemplates().data ?? [];
  const template = templates.find(({ id }) => id === templateId) ?? matchTemplate(templates, address);
  const [chosenKind, setChosenKind] = useState<PoiKind | null>(null);
  const [selectedPoi, setSelectedPoi] = useState<NearbyPoi | null>(null);
  const [editedMarker, setEditedMarker] = useState<MarkerInput | null>(null);
  const poiKind = chosenKind ?? 'transit';
  const nearby = useNearbyPois(address, poiKind);

  // The map stays on the location and its staging positions until the user picks a kind of POI, or one POI.
  const shapes = useMemo(() => toStagingShapes(template?.stagingPositions ?? []), [template]);
  const pins = useMemo(() => {
    const pois = selectedPoi ? [selectedPoi] : chosenKind ? nearby.pois : [];
    return pois.map((poi) => ({ ...poi, label: getPoiName(poi) }));
  }, [selectedPoi, chosenKind, nearby.pois]);
  const shownPoints = [
    address,
    ...(pins.length > 0 ? pins.slice(0, FITTED_POI_COUNT) : (template?.stagingPositions ?? [])),
  ];

  function handleKindChange(kind: PoiKind): void {
    setChosenKind(kind);
    setSelectedPoi(null);
  }

  const startButton = (
    <Button
      size="large"
      icon={Siren}
      label={t('maps.location.startOperation')}
      isLoading={startOperation.isPending}
      onPress={() => startOperation.run({ address, templateId: template?.id ?? null })}
    />
  );

  return (
    <Screen
      title={t('maps.location.title')}
      isScrollable={false}
      headerActions={<SatelliteButton />}
      footer={startButton}
    >
      <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
        <View className={isWide ? 'flex-1' : 'h-[40%] border-t border-b border-line'}>
          <MapWithPosition
            camera={{ bounds: getEnclosingBounds(shownPoints), maxZoom: STREET_ZOOM }}
            cameraKey={`${chosenKind} ${selectedPoi?.distanceMeters}`}
            incident={address}
            shapes={shapes}
            pins={pins}
            onShapePress={(shape) => shape.kind === 'marker' && setEditedMarker(shape)}
          />
        </View>
        <ScrollView className="flex-1" contentContainerClassName="gap-4 p-4">
          <LocationHeading address={address} />
          <LocationActions
            address={address}
            onAddMarker={() => setEditedMarker({ label: '', color: null, points: [address] })}
          />
          {template ? <TemplateShortcut template={template} /> : null}
          <EarlierOperations address={address} />
          <NearbyPoiSection
            center={address}
            kind={poiKind}
            nearby={nearby}
            selectedPoi={selectedPoi}
            onKindChange={handleKindChange}
            onSelect={setSelectedPoi}
          />
          {template ? null : <CreateTemplateButton address={address} />}
        </ScrollView>
      </View>
      <MarkerDialog marker={editedMarker} onClose={() => setEditedMarker(null)} />
    </Screen>
  );
}
