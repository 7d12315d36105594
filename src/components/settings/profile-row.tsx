import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list';
import { useProfile } from '@/hooks/documents/use-documents';
import { joinDetails } from '@/lib/format';
import { formatOfficerName } from '@/models/documents/profile';

export function ProfileRow() {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const summary = profile && joinDetails(formatOfficerName(profile), profile.unit);

  return (
    <ListRow
      icon={IdCard}
      title={t('settings.more.profile')}
      subtitle={summary || t('settings.more.profileHint')}
      onPress={() => router.navigate('/settings/profile')}
    />
  );
}
