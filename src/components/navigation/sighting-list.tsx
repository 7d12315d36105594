import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { formatTime, joinDetails } from '@/lib/format';
import { describeSightingHeading, type Sighting } from '@/models/navigation/search-area/search';

interface SightingListProps {
  operationId: string;
  sightings: readonly Sighting[];
}

export function SightingList({ operationId, sightings }: SightingListProps) {
  const { t } = useTranslation();
  const { navigation } = useServices();
  const showToast = useShowToast();
  const guardRemoval = useDoubleTapGuard();
  const restore = useCommand((sighting: Sighting) => navigation.restoreSighting(operationId, sighting));
  const remove = useCommand((sighting: Sighting) => navigation.removeSighting(operationId, sighting.id), {
    onSuccess: (_, sighting) =>
      showToast({
        message: t('navigation.sightings.removed'),
        action: { label: t('common.actions.undo'), onPress: () => restore.run(sighting) },
      }),
  });

  return sightings.length === 0 ? null : (
    <View className="mt-2">
      <Section title={t('navigation.sightings.title')}>
        <View>
          {sightings.toReversed().map((sighting) => (
            <ListRow
              key={sighting.id}
              icon={Eye}
              title={sighting.label}
              subtitle={joinDetails(
                t('common.units.clockTime', { value: formatTime(sighting.seenAt) }),
                describeSightingHeading(sighting),
              )}
              trailing={
                <IconButton
                  icon={Trash2}
                  color="muted"
                  label={t('navigation.sightings.remove', { label: sighting.label })}
                  onPress={() => guardRemoval(() => remove.run(sighting))}
                />
              }
            />
          ))}
        </View>
      </Section>
    </View>
  );
}
