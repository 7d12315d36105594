import Flame from 'lucide-react-native/icons/flame';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { EMPTY_FILTER } from '@/models/archive/archive-filter';

import { ArchiveHeatmap } from './archive-heatmap';
import { ArchiveList } from './archive-list';
import { DateRangeChips } from './date-range-chips';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [showsHeatmap, setShowsHeatmap] = useState(false);
  const isWide = useIsWideLayout();
  const Results = showsHeatmap ? ArchiveHeatmap : ArchiveList;

  const viewButton = (
    <IconButton
      icon={showsHeatmap ? List : Flame}
      label={t(showsHeatmap ? 'archive.showList' : 'archive.heatmap.title')}
      onPress={() => setShowsHeatmap(!showsHeatmap)}
    />
  );

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t(showsHeatmap ? 'archive.heatmap.shortTitle' : 'archive.title')}
      headerActions={viewButton}
    >
      <View className={isWide ? 'flex-row items-center gap-4 px-4 pb-2' : 'gap-2 px-4 pb-2'}>
        <View className={isWide ? 'w-2/5' : undefined}>
          <SearchField
            label={t('archive.search')}
            placeholder={t('archive.searchPlaceholder')}
            value={filter.text}
            onChangeText={(text) => setFilter({ ...filter, text })}
          />
        </View>
        <View className={isWide ? 'flex-1' : undefined}>
          <DateRangeChips value={filter.dateRange} onChange={(dateRange) => setFilter({ ...filter, dateRange })} />
        </View>
      </View>
      <Results filter={filter} onResetFilter={() => setFilter(EMPTY_FILTER)} />
    </Screen>
  );
}
