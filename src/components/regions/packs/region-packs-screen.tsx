import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useClearFailuresOnUnmount, useImportPack, useInstalledPacks, usePackOffers } from '@/hooks/regions/use-packs';
import { formatByteCount } from '@/lib/format';
import { isUpdateFor } from '@/models/regions/installed-pack';
import { IMPORT_TASK_KEY } from '@/services/regions/pack-manager';

import { InstalledPackCard } from './installed-pack-card';
import { PackOffers } from './pack-offers';
import { PackTaskView } from './pack-task-view';

export function RegionPacksScreen() {
  const { t } = useTranslation();
  const installedQuery = useInstalledPacks();
  const offersQuery = usePackOffers();
  const importPack = useImportPack();
  useClearFailuresOnUnmount();
  const offers = offersQuery.data?.isOffline === false ? offersQuery.data.value : [];

  const footer = (
    <PackTaskView taskKey={IMPORT_TASK_KEY} name={t('regions.packs.importedFile')}>
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('regions.packs.import')}
        isLoading={importPack.isPending}
        onPress={importPack.run}
      />
    </PackTaskView>
  );

  return (
    <Screen title={t('regions.title')} footer={footer}>
      <QueryState query={installedQuery}>
        {({ packs, freeByteCount }) => (
          <>
            {packs.length === 0 ? (
              <Card className="p-0">
                <EmptyState
                  icon={MapIcon}
                  title={t('regions.packs.emptyTitle')}
                  message={t('regions.packs.emptyMessage')}
                />
              </Card>
            ) : (
              <Section
                title={t('regions.packs.installed')}
                footnote={t('regions.packs.storage', {
                  used: formatByteCount(packs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)),
                  free: formatByteCount(freeByteCount),
                })}
              >
                {packs.map((pack) => (
                  <InstalledPackCard
                    key={pack.id}
                    pack={pack}
                    update={offers.find((entry) => isUpdateFor(entry, pack))}
                  />
                ))}
              </Section>
            )}
            <Section title={t('regions.packs.available')}>
              <PackOffers query={offersQuery} installedIds={packs.map(({ id }) => id)} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
