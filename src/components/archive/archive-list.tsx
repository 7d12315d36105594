import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, SkeletonList } from '@/components/common/query-state';
import { Text } from '@/components/ui/text';
import { useArchiveItems } from '@/hooks/archive/use-archive';
import { useToday } from '@/hooks/shifts/use-today';
import { addCalendarDays, type IsoDate } from '@/lib/berlin-time';
import { formatDateWithWeekday, joinDetails } from '@/lib/format';
import type { ArchiveItem } from '@/models/archive/archive-filter';

import { type ArchiveResultsProps, EmptyArchive } from './empty-archive';
import { OperationCard } from './operation-card';

const styles = StyleSheet.create({ content: { paddingHorizontal: 16, paddingBottom: 16 } });

function DayHeading({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Text variant="section" role="heading" className="pt-3 pb-2">
      {joinDetails(
        date === today && t('archive.today'),
        date === addCalendarDays(today, -1) && t('archive.yesterday'),
        formatDateWithWeekday(date),
      )}
    </Text>
  );
}

function renderItem({ item }: { item: ArchiveItem }) {
  return item.kind === 'day' ? (
    <DayHeading date={item.date} />
  ) : (
    <View className="pb-2">
      <OperationCard operation={item.operation} />
    </View>
  );
}

export function ArchiveList(props: ArchiveResultsProps) {
  const { data: items, error, refetch, hasNextPage, fetchNextPage } = useArchiveItems(props.filter);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!items) {
    return (
      <View className="overflow-hidden px-4 pt-3">
        <SkeletonList rowCount={5} />
      </View>
    );
  }
  if (items.length === 0) return <EmptyArchive {...props} />;

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'day' ? item.date : item.operation.id)}
      getItemType={(item) => item.kind}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
}
