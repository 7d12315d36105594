import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelScrollView, PanelTextField, SubviewHeader } from '@/components/operations/active/panel-parts';
import { useOperationView } from '@/components/operations/active/view-state';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useDependencies, useShowToast } from '@/hooks/use-app';
import { findShapeProblem, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';
import type { ShapeDraft } from '@/models/operations/drafts';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

interface ShapeEditorProps {
  operationId: string;
  draft: ShapeDraft;
  onChange(draft: ShapeDraft | undefined): void;
}

export function ShapeEditor({ operationId, draft, onChange }: ShapeEditorProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const { collapsePanel } = useOperationView();
  const [wasRefused, setWasRefused] = useState(false);
  const { kind, points } = draft;
  const geometry = SHAPE_GEOMETRIES[kind];
  const problem = findShapeProblem(kind, points);

  function closeEditor(): void {
    collapsePanel();
    onChange(undefined);
  }

  const addShape = useOperationCommand((operations) => operations.addShape(operationId, draft), closeEditor);

  function handleFinish(): void {
    if (problem === null) {
      addShape.run();
    } else {
      haptics.playFeedback('warning');
      setWasRefused(true);
      collapsePanel();
    }
  }

  function handleCancel(): void {
    closeEditor();
    if (points.length > 0 || draft.label !== '') {
      showToast({
        message: t('operations.drawing.discarded'),
        action: { label: t('common.actions.undo'), onPress: () => onChange(draft) },
      });
    }
  }

  return (
    <PanelScrollView>
      <SubviewHeader
        title={t(`operations.drawing.tools.${kind}`)}
        subtitle={
          points.length === 0
            ? t(`operations.drawing.hints.${geometry}`)
            : t('operations.drawing.pointCount', { count: points.length })
        }
        backLabel={t('operations.drawing.cancel')}
        onBack={handleCancel}
      />
      {wasRefused && problem !== null ? (
        <Text variant="label" role="alert" className="text-error">
          {t(`operations.drawing.problems.${problem}`)}
        </Text>
      ) : null}
      <View className="flex-row gap-2">
        <IconButton
          variant="inset"
          icon={Undo2}
          label={t('operations.drawing.undoPoint')}
          isDisabled={points.length === 0}
          onPress={() => onChange({ ...draft, points: points.slice(0, -1) })}
          className="rounded-xl"
        />
        <Button
          icon={Check}
          variant={problem === null ? 'primary' : 'secondary'}
          label={t(`operations.drawing.finish.${geometry}`)}
          onPress={handleFinish}
          className="flex-1"
        />
      </View>
      <PanelTextField
        isLabelHidden
        label={t('operations.drawing.label')}
        placeholder={t('operations.drawing.labelPlaceholder')}
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTHS.label}
        value={draft.label}
        onChangeText={(label) => onChange({ ...draft, label })}
        onSubmitEditing={collapsePanel}
      />
    </PanelScrollView>
  );
}
