import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useServices } from '@/hooks/use-app';
import {
  createNextSubjectRef,
  type DescriptionSubject,
  isSameSubject,
  listSubjectRefs,
  type SubjectRef,
} from '@/models/operations/description';
import { findUnsavedSubjects } from '@/models/operations/drafts';
import { getSubjectTitle } from '@/models/operations/radio-message';

interface SubjectChipsProps {
  subjects: DescriptionSubject[];
  selected: SubjectRef;
  onSelect(subject: SubjectRef): void;
}

export function SubjectChips({ subjects, selected, onSelect }: SubjectChipsProps) {
  const { t } = useTranslation();
  const drafts = useStore(useServices().operations.drafts.store, (state) => state.drafts);
  const unsavedSubjects = findUnsavedSubjects(drafts, subjects);
  // A subject without any input is not counted, so that adding twice does not skip a number.
  const describedSubjects = listSubjectRefs([...subjects, ...unsavedSubjects]);

  return (
    <ChipRow isScrollable>
      {listSubjectRefs([...describedSubjects, selected]).map((subject) => {
        const title = getSubjectTitle(subject);
        const isUnsaved = unsavedSubjects.some((unsaved) => isSameSubject(unsaved, subject));
        return (
          <Chip
            key={title}
            label={title}
            icon={isUnsaved ? PencilLine : undefined}
            accessibilityLabel={isUnsaved ? t('operations.subjects.unsaved', { title }) : title}
            isSelected={isSameSubject(subject, selected)}
            onPress={() => onSelect(subject)}
          />
        );
      })}
      {(['suspect', 'vehicle'] as const).map((kind) => (
        <Chip
          key={kind}
          isAccent
          icon={Plus}
          label={t(`operations.subjects.kinds.${kind}`)}
          accessibilityLabel={t('operations.subjects.add', { kind: t(`operations.subjects.kinds.${kind}`) })}
          onPress={() => onSelect(createNextSubjectRef(describedSubjects, kind))}
        />
      ))}
    </ChipRow>
  );
}
