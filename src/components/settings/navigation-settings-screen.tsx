import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { NavigationSettings } from '@/components/navigation/navigation-settings';

export function NavigationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.navigation')}>
      <NavigationSettings />
    </Screen>
  );
}
