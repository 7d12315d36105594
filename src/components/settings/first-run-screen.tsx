import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { FederalStateField } from '@/components/shifts/federal-state-field';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useInstalledPacks } from '@/hooks/regions/use-packs';
import { usePermissions } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';
import { useCommand } from '@/hooks/use-command';

import { Emblem } from './emblem';
import { ProfileRow } from './profile-row';

const FEATURES = [
  { key: 'operations', icon: Siren },
  { key: 'documents', icon: FileText },
  { key: 'shifts', icon: CalendarDays },
  { key: 'offences', icon: Scale },
] as const;

function WelcomeStep() {
  const { t } = useTranslation();
  return (
    <>
      <View className="grow items-center justify-center gap-1 rounded-3xl border border-line bg-panel px-5 pt-3 pb-6">
        <Emblem />
        <Text variant="heading" className="text-center text-on-panel">
          {t('settings.firstRun.tagline')}
        </Text>
      </View>
      <ListGroup>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.firstRun.features.${key}.title`)}
            subtitle={t(`settings.firstRun.features.${key}.text`)}
          />
        ))}
      </ListGroup>
      <Banner tone="info" message={t('settings.firstRun.approval')} />
    </>
  );
}

function SetupStep({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  useBackButton(onBack);
  const packNames = useInstalledPacks().data?.packs.flatMap(({ info }) => info?.name ?? []) ?? [];
  const locationStatus = usePermissions().data?.find(({ kind }) => kind === 'location')?.status ?? 'undetermined';
  const accessRequest = useCommand(useServices().operations.position.requestAccess);
  const isUndetermined = locationStatus === 'undetermined';
  const statusBadge = (
    <Badge
      label={t(`settings.permissions.statuses.${locationStatus}`)}
      tone={locationStatus === 'granted' ? 'success' : 'warning'}
    />
  );

  return (
    <>
      <Text className="text-muted">{t('settings.firstRun.setupIntro')}</Text>
      <ListGroup>
        <ListRow
          icon={LocateFixed}
          title={t(isUndetermined ? 'settings.firstRun.allowLocation' : 'settings.permissions.kinds.location.title')}
          subtitle={t('settings.firstRun.locationPurpose')}
          trailing={isUndetermined ? undefined : statusBadge}
          onPress={isUndetermined ? accessRequest.run : undefined}
        />
        <ListRow
          icon={MapIcon}
          title={t('settings.firstRun.chooseRegion')}
          subtitle={
            packNames.length > 0
              ? t('settings.firstRun.installedRegions', { names: packNames.join(', ') })
              : t('settings.firstRun.regionPurpose')
          }
          onPress={() => router.navigate('/settings/regions')}
        />
        <ProfileRow />
      </ListGroup>
      <FederalStateField />
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title={t('settings.titles.restore')}
          subtitle={t('settings.firstRun.restorePurpose')}
          onPress={() => router.navigate('/settings/restore')}
        />
      </ListGroup>
      <Text variant="secondary">{t('settings.firstRun.laterPermissions')}</Text>
    </>
  );
}

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { firstRun } = useServices().settings;
  const [isSetupStep, setIsSetupStep] = useState(false);

  function handleBack(): void {
    setIsSetupStep(false);
  }

  function handleFinish(): void {
    firstRun.setState({ isComplete: true });
    router.replace('/');
  }

  return isSetupStep ? (
    <Screen
      title={t('settings.firstRun.setupTitle')}
      onBack={handleBack}
      footer={<Button size="large" label={t('settings.firstRun.finish')} onPress={handleFinish} />}
    >
      <SetupStep onBack={handleBack} />
    </Screen>
  ) : (
    <Screen
      hasNoBackButton
      title={t('settings.about.appName')}
      headerActions={
        <Button variant="link" label={t('settings.firstRun.skip')} onPress={handleFinish} className="mr-2" />
      }
      footer={<Button size="large" label={t('common.actions.continue')} onPress={() => setIsSetupStep(true)} />}
    >
      <WelcomeStep />
    </Screen>
  );
}
