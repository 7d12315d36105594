import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/format';
import { formatVariant, type Offence } from '@/models/offences/offence';

import { formatFine } from './offence-text';
import { SanctionBadges } from './sanction-badges';
import { TrafficSign } from './signs/traffic-sign';

interface OffenceCardProps {
  offence: Offence;
  /** For a list that shows only the basic offence of each group. */
  showsVariantCount?: boolean;
}

export const OffenceCard = memo(function OffenceCard({ offence, showsVariantCount }: OffenceCardProps) {
  const { t } = useTranslation();
  const { code, group, signIds } = offence;
  const [mainSignId, ...otherSignIds] = signIds;
  const variant = formatVariant(offence);
  const details = joinDetails(
    code,
    signIds.length > 0 && t('offences.row.signs', { numbers: signIds.join(', ') }),
    showsVariantCount && group.offences.length > 1 && t('offences.row.variantCount', { count: group.offences.length }),
  );

  function handlePress(): void {
    Keyboard.dismiss();
    router.navigate(`/offences/${code}`);
  }

  return (
    <Card onPress={handlePress} className="flex-row gap-3">
      {mainSignId ? <TrafficSign signId={mainSignId} size={44} /> : null}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" className="min-w-0 flex-1">
            {group.title}
          </Text>
          <Text isTabular className="shrink-0 font-bold">
            {formatFine(offence.fineCents)}
          </Text>
        </View>
        {variant ? <Text variant="label">{variant}</Text> : null}
        <Text variant="secondary" isTabular>
          {details}
        </Text>
        {offence.points > 0 || offence.drivingBanMonths > 0 || otherSignIds.length > 0 ? (
          <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
            <SanctionBadges offence={offence} />
            {otherSignIds.map((signId) => (
              <TrafficSign key={signId} signId={signId} size={28} />
            ))}
          </View>
        ) : null}
      </View>
    </Card>
  );
});
