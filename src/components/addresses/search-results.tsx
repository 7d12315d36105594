import type { UseQueryResult } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { OnlineSearch } from '@/hooks/addresses/use-online-search';
import type { SavedLocations } from '@/models/addresses/saved-locations';
import type { SearchResult } from '@/models/addresses/search-result';
import { isSameLocation } from '@/models/templates/location-template';

import { ResultSection } from './result-sections';
import type { ResultActions } from './search-result-row';

/** Leaves room on the screen for the online results that the user asked for. */
const OFFLINE_COUNT_BESIDE_ONLINE = 3;

interface SearchResultsProps {
  text: string;
  offline: UseQueryResult<SearchResult[]>;
  online: OnlineSearch;
  saved: SavedLocations;
  hasPack: boolean;
  actions: ResultActions;
}

export function SearchResults({ text, offline, online, saved, hasPack, actions }: SearchResultsProps) {
  const { t } = useTranslation();
  const offlineResults = offline.data ?? [];
  const recentResults = saved.recentLocations.filter(
    (recent) => !offlineResults.some((result) => isSameLocation(recent.address, result.address)),
  );
  const hasResults = offlineResults.length + online.results.length + recentResults.length + saved.templates.length > 0;
  const isEmpty = !hasResults && offline.isSuccess;
  const isAnswered = online.status === 'answered';
  const shownCount = online.results.length > 0 ? OFFLINE_COUNT_BESIDE_ONLINE : undefined;

  return (
    <>
      <ResultSection
        title={t('addresses.search.recentSection')}
        results={recentResults}
        actions={actions}
        icon={History}
      />
      <QueryState query={offline}>
        {(results) => (
          <ResultSection
            title={t('addresses.search.offlineSection')}
            results={results.slice(0, shownCount)}
            actions={actions}
          />
        )}
      </QueryState>
      <ResultSection title={t('addresses.search.onlineSection')} results={online.results} actions={actions} />
      {isEmpty && (hasPack || isAnswered) ? (
        <View>
          <EmptyState
            icon={SearchX}
            title={t('addresses.search.emptyTitle')}
            message={t(isAnswered ? 'addresses.search.emptyEverywhereMessage' : 'addresses.search.emptyMessage', {
              text,
            })}
          />
        </View>
      ) : null}
      {isAnswered && hasResults && online.results.length === 0 ? (
        <Text variant="secondary" className="text-center">
          {t('addresses.online.noResults')}
        </Text>
      ) : null}
      {isAnswered || online.status === 'searching' ? null : (
        <Button
          label={t('addresses.online.search')}
          icon={Globe}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={online.submit}
        />
      )}
    </>
  );
}
