import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, DialogActions } from '@/components/common/dialog';
import { ColorPicker } from '@/components/settings/color-picker';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { BASIC_COLORS } from '@/lib/theme/user-colors';
import { MAX_SHAPE_LABEL_LENGTH } from '@/models/maps/map-shape';
import type { MarkerInput } from '@/services/maps';

interface MarkerFormProps {
  marker: MarkerInput;
  onSave(marker: MarkerInput): void;
  onDelete(id: string): void;
  onCancel(): void;
}

function MarkerForm({ marker, onSave, onDelete, onCancel }: MarkerFormProps) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(marker.label);
  const [color, setColor] = useState(marker.color ?? BASIC_COLORS.amber);
  const { id } = marker;
  const handleSave = () => onSave({ ...marker, label, color });

  return (
    <>
      <TextField
        autoFocus={id === undefined}
        label={t('maps.markers.label')}
        placeholder={t('maps.markers.labelPlaceholder')}
        maxLength={MAX_SHAPE_LABEL_LENGTH}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={handleSave}
      />
      <ColorPicker value={color} onChange={setColor} />
      <DialogActions confirmLabel={t('common.actions.save')} onConfirm={handleSave} onCancel={onCancel} />
      {id === undefined ? null : (
        <Button variant="destructive" label={t('maps.markers.delete')} onPress={() => onDelete(id)} />
      )}
    </>
  );
}

interface MarkerDialogProps {
  /** Null closes the dialog. */
  marker: MarkerInput | null;
  onClose(): void;
}

/** Adds, edits or deletes a permanent marker. */
export function MarkerDialog({ marker, onClose }: MarkerDialogProps) {
  const { t } = useTranslation();
  const { maps } = useServices();
  const showToast = useShowToast();
  const saveMarker = useCommand(maps.saveMarker, { onSuccess: onClose });
  const restoreMarker = useCommand(maps.saveMarker);
  const deleteMarker = useCommand(maps.deleteMarker, {
    onSuccess() {
      const action = { label: t('common.actions.undo'), onPress: () => marker && restoreMarker.run(marker) };
      showToast({ message: t('maps.markers.deleted'), action });
      onClose();
    },
  });

  return marker ? (
    <Dialog isOpen title={t(marker.id === undefined ? 'maps.markers.add' : 'maps.markers.edit')} onClose={onClose}>
      <MarkerForm marker={marker} onSave={saveMarker.run} onDelete={deleteMarker.run} onCancel={onClose} />
    </Dialog>
  ) : null;
}
