import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { formatVariant, isWarningFine, type Offence } from '@/models/offences/offence';

import { formatFine, keepSectionSignsAttached } from './offence-text';
import { TrafficSign } from './signs/traffic-sign';

interface FigureProps {
  label: string;
  value: string;
  isSevere?: boolean;
}

function Figure({ label, value, isSevere }: FigureProps) {
  return (
    <View accessible className="grow">
      <Text variant="secondary">{label}</Text>
      <Text isTabular className={`text-xl font-bold ${isSevere ? 'text-error' : ''}`}>
        {value}
      </Text>
    </View>
  );
}

interface OffenceSummaryCardProps {
  offence: Offence;
}

export function OffenceSummaryCard({ offence }: OffenceSummaryCardProps) {
  const { t } = useTranslation();
  const { points, drivingBanMonths, probationCategory, signIds } = offence;
  const variant = formatVariant(offence);

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        {signIds.length > 0 ? <TrafficSign signId={signIds[0]} size={56} /> : null}
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading">
            {offence.group.title}
          </Text>
          {variant ? <Text>{variant}</Text> : null}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Figure label={t('offences.detail.fine')} value={formatFine(offence.fineCents)} />
        <Figure
          label={t('offences.detail.points')}
          value={points > 0 ? String(points) : t('offences.detail.noPoints')}
          isSevere={points > 0}
        />
        <Figure
          label={t('offences.detail.drivingBan')}
          value={
            drivingBanMonths > 0
              ? t('offences.detail.months', { count: drivingBanMonths })
              : t('offences.detail.noDrivingBan')
          }
          isSevere={drivingBanMonths > 0}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          tone="accent"
          label={t(isWarningFine(offence) ? 'offences.detail.warningFine' : 'offences.detail.regularFine')}
        />
        {probationCategory ? <Badge label={t('offences.detail.probation', { category: probationCategory })} /> : null}
      </View>
      <Divider />
      <View className="gap-0.5">
        <Text variant="secondary">{t('offences.detail.legalBasis')}</Text>
        <Text selectable variant="label" className="font-normal">
          {keepSectionSignsAttached(offence.legalBasis)}
        </Text>
      </View>
    </Card>
  );
}
