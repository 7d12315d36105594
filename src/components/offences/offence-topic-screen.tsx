import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFoundState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { useServices } from '@/hooks/use-app';
import { OFFENCE_TOPICS } from '@/models/offences/offence';

import { EditionNote } from './edition-note';
import { OffenceList } from './offence-list';

interface OffenceTopicScreenProps {
  topicId: string;
}

export function OffenceTopicScreen({ topicId }: OffenceTopicScreenProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { groups } = useServices().offences.getCatalogue();
  const topic = OFFENCE_TOPICS.find((candidate) => candidate === topicId);

  if (topic === undefined) {
    return (
      <Screen title={t('common.tabs.offences')}>
        <NotFoundState />
      </Screen>
    );
  }
  const basicOffences = groups.filter((group) => group.topic === topic).map((group) => group.offences[0]);
  return (
    <Screen isScrollable={false} title={t(`offences.topics.${topic}`)}>
      <OffenceList showsVariantCount offences={basicOffences} footer={<EditionNote />} bottomInset={bottom} />
    </Screen>
  );
}
