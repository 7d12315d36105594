import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getBerlinDate } from '@/lib/berlin-time';
import { formatByteCount, formatDate, joinDetails } from '@/lib/format';
import type { InstalledPack } from '@/models/regions/installed-pack';
import type { PackSource } from '@/models/regions/pack-info';

interface PackDetailsProps {
  pack: InstalledPack;
  onVerify(): void;
  onDelete(): void;
}

export function PackDetails({ pack, onVerify, onDelete }: PackDetailsProps) {
  const { t } = useTranslation();
  const installedOn = t('regions.packs.installedOn', { date: formatDate(getBerlinDate(pack.installedMs)) });

  function describeDates({ kind, dataDate }: PackSource): string | null {
    if (kind === 'timetable' && pack.timetable) {
      const { firstDate, lastDate } = pack.timetable;
      return t('regions.packs.timetablePeriod', { firstDate: formatDate(firstDate), lastDate: formatDate(lastDate) });
    }
    return dataDate && t('regions.packs.dataDate', { date: formatDate(dataDate) });
  }

  return (
    <View className="gap-3">
      <Text variant="secondary" isTabular>
        {joinDetails(formatByteCount(pack.sizeBytes), installedOn)}
      </Text>
      {pack.info?.sources.map((source) => (
        <View key={source.kind} className="border-t border-line pt-3">
          <Text variant="strong">{t(`regions.sources.${source.kind}`)}</Text>
          <Text variant="secondary">{joinDetails(source.attribution, describeDates(source))}</Text>
        </View>
      ))}
      <View className="mt-1 gap-2">
        {pack.problem ? null : (
          <Button variant="secondary" icon={ShieldCheck} label={t('regions.packs.verify')} onPress={onVerify} />
        )}
        <Button variant="destructive" icon={Trash} label={t('regions.packs.delete')} onPress={onDelete} />
      </View>
    </View>
  );
}
