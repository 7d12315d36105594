import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import type { LocationAccess } from '@/api/operations/location-provider';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { usePermissions } from '@/hooks/settings/use-settings';
import { useDependencies } from '@/hooks/use-app';

const ICONS = { location: LocateFixed, microphone: Mic, camera: Camera, liveDisplay: BellRing };

const TONES: Record<LocationAccess, BadgeTone> = {
  granted: 'success',
  undetermined: 'neutral',
  approximate: 'warning',
  servicesDisabled: 'error',
  denied: 'error',
};

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const permissions = usePermissions();

  return (
    <Screen
      title={t('settings.titles.permissions')}
      footer={<Button size="large" label={t('common.actions.openSettings')} onPress={links.openSystemSettings} />}
    >
      <QueryState query={permissions}>
        {(entries) => (
          <ListGroup>
            {entries.map(({ kind, status }) => (
              <ListRow
                key={kind}
                icon={ICONS[kind]}
                title={t(`settings.permissions.kinds.${kind}.title`)}
                subtitle={t(`settings.permissions.kinds.${kind}.purpose`)}
                trailing={<Badge label={t(`settings.permissions.statuses.${status}`)} tone={TONES[status]} />}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      <Text variant="secondary">{t('settings.permissions.footnote')}</Text>
    </Screen>
  );
}
