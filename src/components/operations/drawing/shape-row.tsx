import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PromptDialog } from '@/components/common/prompt-dialog';
import { useOperationView } from '@/components/operations/active/view-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useShowToast } from '@/hooks/use-app';
import type { RunUnlessDoubleTap } from '@/hooks/use-double-tap-guard';
import { getBerlinTime } from '@/lib/berlin-time';
import { joinDetails } from '@/lib/format';
import type { MapShape } from '@/models/maps/map-shape';
import { getShapeTitle } from '@/models/operations/task-suggestions';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

import { TOOL_ICONS } from './tool-icons';

interface ShapeRowProps {
  shape: MapShape & { operationId: string };
  guardRemoval: RunUnlessDoubleTap;
}

export function ShapeRow({ shape, guardRemoval }: ShapeRowProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { showOnMap } = useOperationView();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getShapeTitle(shape);
  const kindName = t(`operations.drawing.tools.${shape.kind}`);

  const saveShape = useOperationCommand(
    (operations, label: string) => operations.saveShape({ ...shape, label }),
    () => setIsRenaming(false),
  );
  const removeShape = useOperationCommand(
    (operations) => operations.removeShape(shape.operationId, shape.id),
    () =>
      showToast({
        message: t('operations.drawing.removed', { name }),
        action: { label: t('common.actions.undo'), onPress: () => saveShape.run(shape.label) },
      }),
  );

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={TOOL_ICONS[shape.kind]}
          title={shape.label || kindName}
          subtitle={joinDetails(shape.label && kindName, getBerlinTime(shape.createdAt))}
          hasChevron={false}
          onPress={() => showOnMap(shape.id, shape.points)}
        />
      </View>
      <IconButton
        icon={Pencil}
        color="muted"
        label={t('operations.drawing.rename', { name })}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        icon={Trash2}
        color="muted"
        label={t('operations.drawing.remove', { name })}
        onPress={() => guardRemoval(removeShape.run)}
      />
      <PromptDialog
        isOpen={isRenaming}
        title={kindName}
        field={{ label: t('operations.drawing.label'), maxLength: MAX_TEXT_LENGTHS.label }}
        initialText={shape.label}
        confirmLabel={t('common.actions.save')}
        onSubmit={saveShape.run}
        onCancel={() => setIsRenaming(false)}
      />
    </View>
  );
}
