import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import { TextDiff } from '@/components/operations/text-diff';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDependencies, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getBerlinTime } from '@/lib/berlin-time';
import { joinDetails } from '@/lib/format';
import { type DescriptionSubject, getLatestVersion, getWeapons } from '@/models/operations/description';
import {
  buildRadioMessage,
  findPreviousRadioMessage,
  findRemovedPhrases,
  getSubjectTitle,
} from '@/models/operations/radio-message';

function isArmed(subject: DescriptionSubject): boolean {
  return getWeapons([subject]).length > 0;
}

interface SubjectMessageProps {
  subject: DescriptionSubject;
}

function SubjectMessage({ subject }: SubjectMessageProps) {
  const { t } = useTranslation();
  const version = getLatestVersion(subject);
  const message = buildRadioMessage(subject.kind, version);
  const previous = findPreviousRadioMessage(subject);
  const removedPhrases = findRemovedPhrases(previous ?? '', message);
  return (
    <View className={`gap-1 border-l-4 pl-3 ${isArmed(subject) ? 'border-incident' : 'border-line-strong'}`}>
      <Text variant="label" isTabular className="font-semibold text-muted">
        {joinDetails(
          getSubjectTitle(subject),
          t('operations.description.version', { number: version.number, time: getBerlinTime(version.savedAt) }),
        )}
      </Text>
      <TextDiff
        isRemovedHidden
        previous={previous}
        current={message || t('operations.radioMessage.audioOnly')}
        className="text-2xl font-medium"
      />
      {removedPhrases.length > 0 ? (
        <Text className="text-muted">
          {t('operations.radioMessage.removed', { phrases: removedPhrases.join(', ') })}
        </Text>
      ) : null}
    </View>
  );
}

interface RadioMessageSheetProps {
  isOpen: boolean;
  subjects: DescriptionSubject[];
  onClose(): void;
}

/** The latest description of every subject in large type, armed suspects first. */
export function RadioMessageSheet({ isOpen, subjects, onClose }: RadioMessageSheetProps) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showToast = useShowToast();
  const orderedSubjects = [...subjects.filter(isArmed), ...subjects.filter((subject) => !isArmed(subject))];
  const paragraphs = orderedSubjects.map(
    (subject) => `${getSubjectTitle(subject)}: ${buildRadioMessage(subject.kind, getLatestVersion(subject))}`,
  );
  const copyMessage = useCommand(() => clipboard.copyText(paragraphs.join('\n')), {
    onSuccess: () => showToast({ message: t('operations.radioMessage.copied') }),
  });

  return (
    <Sheet isOpen={isOpen} title={t('operations.radioMessage.title')} onClose={onClose}>
      <View className="gap-5">
        {orderedSubjects.map((subject) => (
          <SubjectMessage key={getSubjectTitle(subject)} subject={subject} />
        ))}
      </View>
      {subjects.some(findPreviousRadioMessage) ? (
        <Text variant="secondary">{t('operations.radioMessage.legend')}</Text>
      ) : null}
      <Button variant="secondary" icon={Copy} label={t('common.actions.copy')} onPress={copyMessage.run} />
    </Sheet>
  );
}
