import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { type ArchiveFilter, isFilterActive } from '@/models/archive/archive-filter';

export interface ArchiveResultsProps {
  filter: ArchiveFilter;
  onResetFilter(): void;
}

export function EmptyArchive({ filter, onResetFilter }: ArchiveResultsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      {isFilterActive(filter) ? (
        <EmptyState
          icon={SearchX}
          title={t('archive.noMatches.title')}
          message={t('archive.noMatches.message')}
          action={{ label: t('archive.noMatches.reset'), variant: 'secondary', onPress: onResetFilter }}
        />
      ) : (
        <EmptyState
          icon={Archive}
          title={t('archive.empty.title')}
          message={t('archive.empty.message')}
          action={{
            label: t('archive.empty.start'),
            icon: Siren,
            onPress: () => router.push('/search?mode=operation'),
          }}
        />
      )}
    </ScrollView>
  );
}
