import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { statusColors } from '@/lib/theme/colors';
import { type CriminalOffenceMatch, formatProvisions } from '@/models/offences/criminal-offence';

import { keepSectionSignsAttached } from './offence-text';

interface CriminalOffenceNoticeProps {
  match: CriminalOffenceMatch;
}

export function CriminalOffenceNotice({ match: { criminalOffence, isCertain } }: CriminalOffenceNoticeProps) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <Card stripeColor={isCertain ? statusColors.incident : statusColors.searchArea} className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Icon as={Gavel} color={isCertain ? 'error' : 'warning'} />
          <Text variant="strong" className="shrink grow">
            {formatProvisions(criminalOffence)}
          </Text>
          <Badge
            tone={isCertain ? 'error' : 'warning'}
            label={t(isCertain ? 'offences.criminal.certain' : 'offences.criminal.possible')}
          />
        </View>
        <Text variant={isCertain ? 'heading' : 'strong'}>{criminalOffence.title}</Text>
        {isCertain ? <Text>{t('offences.criminal.outsideCatalogue')}</Text> : null}
        <Text variant="secondary">{keepSectionSignsAttached(criminalOffence.note)}</Text>
      </Card>
    </View>
  );
}
