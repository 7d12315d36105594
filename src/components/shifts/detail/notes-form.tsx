import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/form-text-field';
import { AutosaveNotice } from '@/components/documents/autosave-notice';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useAutosave } from '@/hooks/documents/use-autosave';
import { useServices } from '@/hooks/use-app';
import { normalizeText } from '@/lib/text/normalize-text';
import { MAX_NOTES_LENGTH, MAX_PARTNER_LENGTH } from '@/models/shifts/forms';
import { getWorkedRange, type Shift } from '@/models/shifts/shift';

interface NotesFormProps {
  shift: Shift;
  recentPartners: string[];
}

/** Saves partner and notes while the user types. Key it by the shift's id. */
export function NotesForm({ shift, recentPartners }: NotesFormProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const form = useForm({ defaultValues: { partner: shift.partner, notes: shift.notes } });
  const { control, setValue } = form;
  const autosave = useAutosave(form, async ({ partner, notes }) => {
    await shifts.editShift(shift.id, () => ({ partner: partner.trim(), notes: notes.trim() }));
  });
  const typedPartner = useWatch({ control, name: 'partner' }).trim();
  const suggestions = recentPartners.filter(
    (partner) => partner !== typedPartner && normalizeText(partner).includes(normalizeText(typedPartner)),
  );

  return (
    <>
      <AutosaveNotice autosave={autosave} />
      {getWorkedRange(shift) ? (
        <View className="gap-2">
          <FormTextField
            control={control}
            name="partner"
            label={t('shifts.detail.partner')}
            maxLength={MAX_PARTNER_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {suggestions.length > 0 ? (
            <ChipRow isScrollable>
              {suggestions.map((partner) => (
                <Chip key={partner} label={partner} onPress={() => setValue('partner', partner)} />
              ))}
            </ChipRow>
          ) : null}
        </View>
      ) : null}
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('shifts.detail.notes')}
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}
