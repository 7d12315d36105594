import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useSavedOffences } from '@/hooks/offences/use-offences';
import { useServices } from '@/hooks/use-app';
import { OFFENCE_TOPICS } from '@/models/offences/offence';

import { EditionNote } from './edition-note';
import { OffenceCard } from './offence-card';
import { TOPIC_ICONS } from './topic-icons';

/** What the catalogue shows while there is neither a query nor a filter. */
export function CatalogueOverview() {
  const { t } = useTranslation();
  const { offences } = useServices();
  const favourites = useSavedOffences('favouriteCodes');
  const recentOffences = useSavedOffences('recentCodes').filter((offence) => !favourites.includes(offence));

  return (
    <View className="gap-5 pt-2">
      {favourites.length > 0 ? (
        <Section title={t('offences.browse.favourites')}>
          {favourites.map((offence) => (
            <OffenceCard key={offence.code} offence={offence} />
          ))}
        </Section>
      ) : null}
      {recentOffences.length > 0 ? (
        <Section title={t('offences.browse.recent')}>
          {recentOffences.map((offence) => (
            <OffenceCard key={offence.code} offence={offence} />
          ))}
          <Button
            variant="link"
            label={t('offences.browse.clearRecent')}
            onPress={offences.clearRecentOffences}
            className="-mb-3 self-end"
          />
        </Section>
      ) : null}
      <Section title={t('offences.browse.topics')}>
        <ListGroup>
          {OFFENCE_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`offences.topics.${topic}`)}
              onPress={() => router.navigate(`/offences/topics/${topic}`)}
            />
          ))}
        </ListGroup>
      </Section>
      <EditionNote />
    </View>
  );
}
