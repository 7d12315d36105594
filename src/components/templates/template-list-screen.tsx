import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useTemplates } from '@/hooks/templates/use-templates';
import { joinDetails } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import { formatLocality } from '@/models/addresses/format-address';
import { filterTemplates, type LocationTemplate } from '@/models/templates/location-template';

const MIN_SEARCHABLE_COUNT = 6;

interface TemplateCardProps {
  template: LocationTemplate;
}

function TemplateCard({ template: { id, name, address, notes, stagingPositions } }: TemplateCardProps) {
  const { t } = useTranslation();
  return (
    <Card stripeColor={statusColors.staging} className="mb-3 gap-1" onPress={() => router.push(`/templates/${id}`)}>
      <Text variant="heading">{name}</Text>
      <Text variant="secondary">{joinDetails(address.label, formatLocality(address))}</Text>
      {notes ? (
        <Text variant="secondary" numberOfLines={2} className="text-foreground">
          {notes}
        </Text>
      ) : null}
      <View className="mt-1 flex-row">
        <Badge label={t('templates.stagingCount', { count: stagingPositions.length })} />
      </View>
    </Card>
  );
}

interface TemplateListProps {
  templates: LocationTemplate[];
}

function TemplateList({ templates }: TemplateListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  if (templates.length === 0) {
    return <EmptyState icon={Bookmark} title={t('templates.empty.title')} message={t('templates.empty.message')} />;
  }
  return (
    <>
      {templates.length >= MIN_SEARCHABLE_COUNT || query ? (
        <SearchField
          label={t('templates.search')}
          placeholder={t('templates.search')}
          value={query}
          onChangeText={setQuery}
        />
      ) : null}
      <FlashList
        data={filterTemplates(templates, query)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <TemplateCard template={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('templates.noMatch.title')}
            message={t('templates.noMatch.message', { query })}
          />
        }
      />
    </>
  );
}

export function TemplateListScreen() {
  const { t } = useTranslation();
  const query = useTemplates();
  const createButton = (
    <Button size="large" icon={Plus} label={t('templates.create')} onPress={() => router.push('/templates/new')} />
  );

  return (
    <Screen title={t('templates.title')} isScrollable={false} footer={createButton}>
      <View className="w-full max-w-[720px] flex-1 gap-3 self-center px-4 pt-2">
        <QueryState query={query}>{(templates) => <TemplateList templates={templates} />}</QueryState>
      </View>
    </Screen>
  );
}
