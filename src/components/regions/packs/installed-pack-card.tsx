import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { ConfirmDialog } from '@/components/common/dialog';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { useDeletePack, useDownloadPack, useVerifyPack } from '@/hooks/regions/use-packs';
import { useDependencies } from '@/hooks/use-app';
import { getBerlinDate } from '@/lib/berlin-time';
import { formatByteCount, formatDate } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import type { InstalledPack } from '@/models/regions/installed-pack';
import type { PackIndexEntry } from '@/models/regions/pack-index';

import { PackDetails } from './pack-details';
import { PackSummary } from './pack-summary';
import { PackTaskView } from './pack-task-view';

interface InstalledPackCardProps {
  pack: InstalledPack;
  update?: PackIndexEntry;
}

export function InstalledPackCard({ pack, update }: InstalledPackCardProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [overlay, setOverlay] = useState<'details' | 'deletion' | null>(null);
  const downloadPack = useDownloadPack();
  const verifyPack = useVerifyPack();
  const deletePack = useDeletePack();
  const { timetable, problem } = pack;
  const name = pack.info?.name ?? update?.name ?? pack.id;

  function handleVerify(): void {
    setOverlay(null);
    verifyPack.run(pack);
  }

  function handleDelete(): void {
    setOverlay(null);
    deletePack.run(pack.id);
  }

  return (
    <>
      <Card className="gap-3" stripeColor={problem ? statusColors.incident : statusColors.onScene}>
        <PackSummary
          name={name}
          info={pack.info}
          sizeBytes={pack.sizeBytes}
          trailing={
            <IconButton
              icon={EllipsisVertical}
              className="-mr-3"
              label={t('regions.packs.detailsNamed', { name })}
              onPress={() => setOverlay('details')}
            />
          }
        />
        {problem ? <Banner tone="error" message={t(`regions.problems.${problem}`)} /> : null}
        {!problem && timetable && timetable.lastDate < getBerlinDate(clock.getNow()) ? (
          <Banner message={t('regions.packs.timetableExpired', { date: formatDate(timetable.lastDate) })} />
        ) : null}
        <PackTaskView taskKey={pack.id} name={name} sizeBytes={update?.sizeBytes}>
          {update ? (
            <Button
              icon={RefreshCw}
              label={t('regions.packs.update', { size: formatByteCount(update.sizeBytes) })}
              accessibilityLabel={t('regions.packs.updateNamed', { name })}
              onPress={() => downloadPack.run(update)}
            />
          ) : null}
        </PackTaskView>
      </Card>
      <Sheet isOpen={overlay === 'details'} title={name} onClose={() => setOverlay(null)}>
        <PackDetails pack={pack} onVerify={handleVerify} onDelete={() => setOverlay('deletion')} />
      </Sheet>
      <ConfirmDialog
        isOpen={overlay === 'deletion'}
        isDestructive
        title={t('regions.packs.deleteTitle', { name })}
        message={t('regions.packs.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={handleDelete}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
