import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Receipt from 'lucide-react-native/icons/receipt';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/screen';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

const RETENTION_MONTHS = [0, 1, 3, 6, 12];

const DISCLOSURES = {
  outgoing: [
    { key: 'tiles', icon: MapIcon },
    { key: 'billingEvent', icon: Receipt },
    { key: 'onlineSearch', icon: Search },
    { key: 'downloads', icon: CloudDownload },
    { key: 'realtime', icon: Timer },
    { key: 'speech', icon: Volume2 },
    { key: 'links', icon: ExternalLink },
    { key: 'sharing', icon: Share },
  ],
  stored: [
    { key: 'database', icon: Lock },
    { key: 'files', icon: Images },
    { key: 'settings', icon: Settings },
  ],
} as const;

function ProtectionSettings() {
  const { t } = useTranslation();
  const { settings, operations } = useServices();
  const isLockAvailable = useStore(settings.appLock.store, (state) => state.isAvailable === true);
  const isLockEnabled = useStore(settings.appLock.preferences, (state) => state.isEnabled);
  const isSpeedLoggingEnabled = useStore(operations.preferences, (state) => state.isSpeedLoggingEnabled);
  const lockChange = useCommand(settings.appLock.setEnabled);

  return (
    <ListGroup>
      {isLockAvailable ? (
        <SwitchRow
          title={t('settings.lock.setting')}
          subtitle={t('settings.lock.settingHint')}
          value={isLockEnabled}
          onChange={lockChange.run}
        />
      ) : (
        <ListRow
          title={t('settings.lock.setting')}
          subtitle={t('settings.lock.unavailable')}
          value={t('settings.retention.off')}
        />
      )}
      <SwitchRow
        title={t('settings.privacy.logSpeed')}
        subtitle={t('settings.privacy.logSpeedHint')}
        value={isSpeedLoggingEnabled}
        onChange={(value) => operations.preferences.setState({ isSpeedLoggingEnabled: value })}
      />
    </ListGroup>
  );
}

function RetentionSetting() {
  const { t } = useTranslation();
  const { preferences } = useServices().settings.personalData;
  const retentionMonths = useStore(preferences, (state) => state.retentionMonths);
  const options = RETENTION_MONTHS.map((value) => ({
    value,
    label: value === 0 ? t('settings.retention.off') : t('settings.retention.months', { value }),
  }));

  return (
    <Section title={t('settings.retention.title')} footnote={t('settings.retention.hint')}>
      <SegmentedControl
        label={t('settings.retention.title')}
        options={options}
        value={retentionMonths}
        onChange={(value) => preferences.setState({ retentionMonths: value, postponedUntilMs: 0 })}
      />
    </Section>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.privacy')}>
      <ProtectionSettings />
      <RetentionSetting />
      {(['outgoing', 'stored'] as const).map((group) => (
        <Section
          key={group}
          title={t(`settings.privacy.${group}.title`)}
          footnote={t(`settings.privacy.${group}.footnote`)}
        >
          <ListGroup>
            {DISCLOSURES[group].map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`settings.privacy.items.${key}.title`)}
                subtitle={t(`settings.privacy.items.${key}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
