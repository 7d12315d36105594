import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { useProfile } from '@/hooks/documents/use-documents';
import { identifiesOfficer } from '@/models/documents/profile';

export function MissingProfileBanner() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();

  return profile && !identifiesOfficer(profile) ? (
    <Banner
      tone="info"
      message={t('documents.profile.missing')}
      action={{ label: t('documents.profile.enter'), onPress: () => router.push('/settings/profile') }}
    />
  ) : null;
}
