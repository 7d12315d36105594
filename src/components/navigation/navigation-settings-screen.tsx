import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { ListGroup } from '@/components/ui/list';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { useIsLiveDisplayBlocked, useNavigationPreference } from '@/hooks/navigation/use-guidance';
import { useDependencies } from '@/hooks/use-app';

export function NavigationSettingsScreen() {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const [isVoiceMuted, setIsVoiceMuted] = useNavigationPreference('isVoiceMuted');
  const [isAddressHidden, setIsAddressHidden] = useNavigationPreference('isAddressHidden');
  const isDisplayBlocked = useIsLiveDisplayBlocked();

  return (
    <Screen title={t('settings.titles.navigation')}>
      {isDisplayBlocked ? (
        <Banner
          message={t('navigation.settings.displayBlocked')}
          action={{ label: t('common.actions.openSettings'), onPress: links.openSystemSettings }}
        />
      ) : null}
      <ListGroup>
        <SwitchRow
          title={t('navigation.settings.voice')}
          subtitle={t('navigation.settings.voiceHint')}
          value={!isVoiceMuted}
          onChange={(isEnabled) => setIsVoiceMuted(!isEnabled)}
        />
        <SwitchRow
          title={t('navigation.settings.hideAddress')}
          subtitle={t('navigation.settings.hideAddressHint')}
          value={isAddressHidden}
          onChange={setIsAddressHidden}
        />
      </ListGroup>
    </Screen>
  );
}
