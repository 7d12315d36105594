import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { type CatalogueSearchResult, useOffenceSearch } from '@/hooks/offences/use-offences';
import { formatDecimal } from '@/lib/format';
import { EMPTY_FILTER, isFilterActive } from '@/models/offences/filter';
import type { Offence } from '@/models/offences/offence';
import { findOption } from '@/models/offences/variant-choices';

import { CatalogueOverview } from './catalogue-overview';
import { CriminalOffenceNotice } from './criminal-offence-notice';
import { EditionNote } from './edition-note';
import { OffenceFilterPanel } from './offence-filter-panel';
import { LIST_COLUMN_CLASS_NAME, OffenceList } from './offence-list';
import { SpeedNote } from './speed-note';

interface ResultHeadingProps {
  title: string;
  /** Left out while no filter is set. */
  onResetFilter?(): void;
}

function ResultHeading({ title, onResetFilter }: ResultHeadingProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="section" role="heading" aria-live="polite" className="flex-1">
        {title}
      </Text>
      {onResetFilter ? (
        <Pressable hitSlop={14} onPress={() => onResetFilter()}>
          <Text variant="label" className="text-accent">
            {t('offences.filter.reset')}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

interface EmptyResultProps {
  result: CatalogueSearchResult;
  onShowRelated(): void;
  onResetFilter(): void;
  onBrowseTopics(): void;
}

function EmptyResult({ result, onShowRelated, onResetFilter, onBrowseTopics }: EmptyResultProps) {
  const { t } = useTranslation();
  if (result.relatedOffences.length > 0) {
    return (
      <Button variant="secondary" label={t('offences.criminal.showRelated')} onPress={onShowRelated} className="mt-2" />
    );
  }
  if (result.isEmptyByFilter) {
    return (
      <EmptyState
        icon={FunnelX}
        title={t('offences.search.filteredTitle')}
        message={t('offences.search.filteredMessage')}
        action={{ label: t('offences.filter.reset'), onPress: onResetFilter }}
      />
    );
  }
  return result.criminalOffences.length > 0 ? null : (
    <EmptyState
      icon={SearchX}
      title={t('offences.search.emptyTitle')}
      message={t('offences.search.emptyMessage')}
      action={{ label: t('offences.search.browseTopics'), onPress: onBrowseTopics }}
    />
  );
}

export function OffenceCatalogueScreen() {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Offence>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [showsRelated, setShowsRelated] = useState(false);
  const result = useOffenceSearch(query, filter);
  const namesCriminalOffence = result?.criminalOffences.some(({ isCertain }) => isCertain) ?? false;
  const offences = (namesCriminalOffence && showsRelated ? result?.relatedOffences : result?.offences) ?? [];

  function handleQueryChange(text: string): void {
    setQuery(text);
    setShowsRelated(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleResetFilter(): void {
    setFilter(EMPTY_FILTER);
  }

  function handleBrowseTopics(): void {
    handleQueryChange('');
    handleResetFilter();
  }

  const footer =
    result === null ? (
      <CatalogueOverview />
    ) : offences.length > 0 ? (
      <EditionNote />
    ) : (
      <EmptyResult
        result={result}
        onShowRelated={() => setShowsRelated(true)}
        onResetFilter={handleResetFilter}
        onBrowseTopics={handleBrowseTopics}
      />
    );
  const resultCountText = t('offences.search.resultCount', {
    count: offences.length,
    formattedCount: formatDecimal(offences.length),
  });
  const isSpeedResult =
    /\b\d{2,3}(?!\d)/.test(query) && offences.length > 0 && findOption(offences[0], 'excess') !== null;
  const header = (
    <View className="gap-3 pb-2">
      {result?.criminalOffences.map((match) => (
        <CriminalOffenceNotice key={match.criminalOffence.title} match={match} />
      ))}
      {namesCriminalOffence && !showsRelated && !isFilterActive(filter) ? null : (
        <OffenceFilterPanel filter={filter} onChange={setFilter} />
      )}
      {offences.length > 0 ? (
        <ResultHeading
          title={namesCriminalOffence ? t('offences.criminal.relatedTitle') : resultCountText}
          onResetFilter={isFilterActive(filter) ? handleResetFilter : undefined}
        />
      ) : null}
      {result && isSpeedResult ? <SpeedNote measures={result.measures} /> : null}
    </View>
  );

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t('common.tabs.offences')}
      headerActions={
        <IconButton
          icon={Globe}
          label={t('offences.insurers.title')}
          onPress={() => router.navigate('/offences/insurers')}
        />
      }
    >
      <SearchField
        label={t('offences.search.label')}
        placeholder={t('offences.search.placeholder')}
        value={query}
        onChangeText={handleQueryChange}
        className={`${LIST_COLUMN_CLASS_NAME} pb-3`}
      />
      <OffenceList ref={listRef} offences={offences} header={header} footer={footer} />
    </Screen>
  );
}
