import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { SkeletonList } from '@/components/common/query-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDownloadPack, type usePackOffers } from '@/hooks/regions/use-packs';
import { getUserMessage } from '@/lib/errors';
import { isCompatible } from '@/models/regions/installed-pack';
import type { PackIndexEntry } from '@/models/regions/pack-index';
import { PACK_FORMAT_VERSION } from '@/models/regions/pack-info';

import { PackSummary } from './pack-summary';
import { PackTaskView } from './pack-task-view';

interface OfferCardProps {
  entry: PackIndexEntry;
}

function OfferCard({ entry }: OfferCardProps) {
  const { t } = useTranslation();
  const downloadPack = useDownloadPack();
  const { id, name, sizeBytes, formatVersion } = entry;
  return (
    <Card className="gap-3">
      <PackSummary name={name} info={entry} sizeBytes={sizeBytes} />
      {isCompatible(entry) ? (
        <PackTaskView taskKey={id} name={name} sizeBytes={sizeBytes}>
          <Button
            icon={Download}
            label={t('regions.packs.download')}
            accessibilityLabel={t('regions.packs.downloadNamed', { name })}
            onPress={() => downloadPack.run(entry)}
          />
        </PackTaskView>
      ) : (
        <Banner
          message={t(`regions.packs.${formatVersion > PACK_FORMAT_VERSION ? 'needsNewerApp' : 'outdatedFormat'}`)}
        />
      )}
    </Card>
  );
}

interface PackOffersProps {
  query: ReturnType<typeof usePackOffers>;
  installedIds: string[];
}

export function PackOffers({ query, installedIds }: PackOffersProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.actions.retry'), onPress: query.refetch };
  if (query.isFetching || query.isPending) {
    return <SkeletonList rowCount={2} />;
  }
  if (query.isError) {
    return <Banner tone="error" message={getUserMessage(query.error)} action={retryAction} />;
  }
  if (query.data === null) {
    return <Banner tone="info" message={t('regions.packs.noHost')} />;
  }
  if (query.data.isOffline) {
    return <Banner icon={WifiOff} message={t('regions.packs.offline')} action={retryAction} />;
  }
  const entries = query.data.value.filter(({ id }) => !installedIds.includes(id));
  return entries.length === 0 ? (
    <Text variant="secondary">{t('regions.packs.nothingToDownload')}</Text>
  ) : (
    entries.map((entry) => <OfferCard key={entry.id} entry={entry} />)
  );
}
