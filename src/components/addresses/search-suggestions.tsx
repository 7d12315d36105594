import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { SearchResult } from '@/models/addresses/search-result';

import { RESULT_ICONS } from './result-icons';
import { ResultSection } from './result-sections';
import type { ResultActions } from './search-result-row';

const EXAMPLE_KINDS = ['address', 'intersection', 'motorway', 'point'] as const;

interface SearchExamplesProps {
  onChoose(text: string): void;
}

export function SearchExamples({ onChoose }: SearchExamplesProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('addresses.examples.title')}>
      <ListGroup>
        {EXAMPLE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={RESULT_ICONS[kind]}
            title={t(`addresses.examples.${kind}.title`)}
            subtitle={t(`addresses.examples.${kind}.subtitle`)}
            hasChevron={false}
            onPress={() => onChoose(t(`addresses.examples.${kind}.title`))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface RecentLocationsProps {
  results: SearchResult[];
  actions: ResultActions;
}

export function RecentLocations({ results, actions }: RecentLocationsProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearLocations = useCommand(useServices().addresses.clearRecentLocations, {
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <View>
      <ResultSection title={t('addresses.search.recentSection')} results={results} actions={actions} icon={History} />
      <Button variant="link" label={t('addresses.search.clearRecent')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('addresses.search.clearRecentTitle')}
        message={t('addresses.search.clearRecentMessage')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={() => clearLocations.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
