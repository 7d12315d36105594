import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '@/components/common/banner';
import { QueryState } from '@/components/common/query-state';
import { formatDirection } from '@/components/maps/format-offset';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { NearbyPois } from '@/hooks/maps/use-nearby-pois';
import { formatDistance, joinDetails } from '@/lib/format';
import { t as translate } from '@/lib/i18n';
import type { Coordinates } from '@/models/maps/coordinates';
import { type NearbyPoi, POI_KINDS, POI_SEARCH_RADIUS_METERS, type PoiKind } from '@/models/maps/poi';

const POI_ICONS: Record<PoiKind, IconComponent> = {
  transit: BusFront,
  park: Trees,
  parking: SquareParking,
  fuel: Fuel,
  hospital: Hospital,
};

export function getPoiName({ name, kind }: NearbyPoi): string {
  return name || translate(`maps.pois.unnamed.${kind}`);
}

interface NearbyPoiSectionProps {
  center: Coordinates;
  kind: PoiKind;
  nearby: NearbyPois;
  selectedPoi: NearbyPoi | null;
  onKindChange(kind: PoiKind): void;
  /** Null clears the selection. */
  onSelect(poi: NearbyPoi | null): void;
}

function PoiList({ center, kind, nearby, selectedPoi, onSelect }: NearbyPoiSectionProps) {
  const { t } = useTranslation();
  if (nearby.pois.length === 0) {
    const radius = formatDistance(POI_SEARCH_RADIUS_METERS[kind]);
    return (
      <Card>
        <Text variant="secondary">{t('maps.pois.none', { kind: t(`maps.pois.kinds.${kind}`), radius })}</Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {nearby.pois.map((poi) => {
        const isSelected = poi.lat === selectedPoi?.lat && poi.lng === selectedPoi.lng;
        const detail = kind === 'transit' && poi.detail ? t('maps.pois.lines', { lines: poi.detail }) : poi.detail;
        return (
          <ListRow
            key={`${poi.lat} ${poi.lng} ${poi.name}`}
            icon={POI_ICONS[kind]}
            title={getPoiName(poi)}
            subtitle={joinDetails(detail, formatDirection(center, poi))}
            value={formatDistance(poi.distanceMeters)}
            hasChevron={false}
            trailing={isSelected ? <Icon as={MapPin} color="accent" /> : null}
            onPress={() => onSelect(isSelected ? null : poi)}
          />
        );
      })}
    </ListGroup>
  );
}

export function NearbyPoiSection(props: NearbyPoiSectionProps) {
  const { t } = useTranslation();
  const { packQuery, pois, isOffline } = props.nearby;
  const downloadAction = { label: t('maps.home.downloadRegion'), onPress: () => router.push('/settings/regions') };

  return (
    <Section title={t('maps.pois.title')}>
      <ChipRow isScrollable>
        {POI_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={POI_ICONS[kind]}
            label={t(`maps.pois.kinds.${kind}`)}
            isSelected={kind === props.kind}
            onPress={() => props.onKindChange(kind)}
          />
        ))}
      </ChipRow>
      {isOffline ? <OfflineBanner /> : null}
      <QueryState query={packQuery}>
        {({ isCovered }) => (
          <>
            {isCovered ? null : <Banner tone="info" message={t('maps.pois.notCovered')} action={downloadAction} />}
            {isCovered || pois.length > 0 ? <PoiList {...props} /> : null}
          </>
        )}
      </QueryState>
    </Section>
  );
}
