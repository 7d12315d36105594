import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDistance, formatTime, joinDetails } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import type { Operation } from '@/models/operations/operation';

import { StatusBadge } from './status-badge';

function Detail({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon as={icon} size={15} color="muted" />
      <Text variant="secondary" isTabular className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface OperationCardProps {
  operation: Operation;
}

export function OperationCard({ operation }: OperationCardProps) {
  const { t } = useTranslation();
  const { id, status, address, reason, offenceAt, startedAt, endedAt, fileRef, caseNumber, distanceMeters } = operation;
  const subtitle = joinDetails(
    reason,
    offenceAt && t('archive.offenceTime', { time: formatTime(offenceAt) }),
    address.district || address.city,
  );

  return (
    <Card
      stripeColor={statusColors[status]}
      className="gap-0.5 py-3 pl-5"
      onPress={() => router.push(`/operations/${id}/log`)}
    >
      <View className="flex-row items-start gap-2">
        <Text variant="heading" className="flex-1">
          {address.label}
        </Text>
        {status === 'closed' ? null : <StatusBadge status={status} />}
      </View>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      <View className="mt-1.5 flex-row flex-wrap gap-x-4 gap-y-1">
        <Detail
          icon={Clock}
          text={endedAt ? `${formatTime(startedAt)}–${formatTime(endedAt)}` : formatTime(startedAt)}
        />
        {distanceMeters > 0 ? <Detail icon={Route} text={formatDistance(distanceMeters)} /> : null}
        {fileRef || caseNumber ? <Detail icon={FileText} text={fileRef || caseNumber} /> : null}
      </View>
    </Card>
  );
}
