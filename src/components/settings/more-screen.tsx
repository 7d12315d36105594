import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Euro from 'lucide-react-native/icons/euro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { usePermissions } from '@/hooks/settings/use-settings';

import { ProfileRow } from './profile-row';

const SECTIONS = {
  duty: [
    { key: 'regions', icon: MapIcon, path: '/settings/regions' },
    { key: 'templates', icon: Bookmark, path: '/templates' },
    { key: 'markers', icon: MapPin, path: '/markers' },
    { key: 'navigation', icon: Navigation, path: '/settings/navigation' },
    { key: 'allowances', icon: Euro, path: '/settings/allowances' },
  ],
  data: [
    { key: 'privacy', icon: ShieldCheck, path: '/settings/privacy' },
    { key: 'backup', icon: Archive, path: '/settings/backup' },
    { key: 'permissions', icon: KeyRound, path: '/settings/permissions' },
    { key: 'storage', icon: HardDrive, path: '/settings/storage' },
  ],
  app: [
    { key: 'purchases', icon: Heart, path: '/settings/purchases' },
    { key: 'about', icon: Info, path: '/settings/about' },
  ],
} as const;

const SECTION_KEYS = ['duty', 'data', 'app'] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const locationStatus = usePermissions().data?.find(({ kind }) => kind === 'location')?.status;
  const locationSummary =
    locationStatus &&
    t('settings.more.locationStatus', { status: t(`settings.permissions.statuses.${locationStatus}`) });

  return (
    <Screen isTabRoot title={t('common.tabs.more')}>
      <ListGroup>
        <ProfileRow />
      </ListGroup>
      {SECTION_KEYS.map((sectionKey) => (
        <Section key={sectionKey} title={t(`settings.more.sections.${sectionKey}`)}>
          <ListGroup>
            {SECTIONS[sectionKey].map(({ key, icon, path }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`settings.titles.${key}`)}
                subtitle={key === 'permissions' ? locationSummary : undefined}
                onPress={() => router.navigate(path)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
