import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useStorageUse } from '@/hooks/settings/use-settings';
import { formatByteCount } from '@/lib/format';
import { STORAGE_CATEGORIES, type StorageUse } from '@/services/settings/storage-use';

import { DeleteAllDataDialog } from './delete-all-data-dialog';

function StorageCard({ byteCounts, freeByteCount }: StorageUse) {
  const { t } = useTranslation();
  const totalByteCount = Object.values(byteCounts).reduce((sum, byteCount) => sum + byteCount, 0);

  return (
    <Card className="gap-4">
      <View>
        <Text variant="title" isTabular>
          {formatByteCount(totalByteCount)}
        </Text>
        <Text variant="secondary">{t('settings.storage.summary', { free: formatByteCount(freeByteCount) })}</Text>
      </View>
      {STORAGE_CATEGORIES.map((category) => (
        <View key={category} className="gap-1.5">
          <View className="flex-row gap-3">
            <Text variant="label" className="flex-1">
              {t(`settings.storage.categories.${category}`)}
            </Text>
            <Text variant="secondary" isTabular>
              {formatByteCount(byteCounts[category])}
            </Text>
          </View>
          <ProgressBar
            label={t(`settings.storage.categories.${category}`)}
            fraction={byteCounts[category] / totalByteCount}
          />
        </View>
      ))}
    </Card>
  );
}

export function StorageScreen() {
  const { t } = useTranslation();
  const storageUse = useStorageUse();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title={t('settings.titles.storage')}>
      <QueryState query={storageUse}>{(data) => <StorageCard {...data} />}</QueryState>
      <Text variant="secondary">{t('settings.storage.footnote')}</Text>
      <ListGroup>
        <ListRow
          icon={Trash}
          isDestructive
          title={t('settings.deleteAll.action')}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      <DeleteAllDataDialog isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </Screen>
  );
}
