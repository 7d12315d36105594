import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';

import { SettingsGate } from '../parts/settings-gate';
import { ShiftTypeEditor } from './shift-type-editor';

interface ShiftTypeScreenProps {
  /** Null creates a type. */
  typeId: string | null;
}

export function ShiftTypeScreen({ typeId }: ShiftTypeScreenProps) {
  const { t } = useTranslation();
  const title = t(typeId ? 'shifts.types.editTitle' : 'shifts.types.newTitle');

  return (
    <SettingsGate title={title}>
      {({ types }) => {
        const type = types.find(({ id }) => id === typeId) ?? null;
        return typeId && !type ? (
          <Screen title={title}>
            <NotFoundState />
          </Screen>
        ) : (
          <ShiftTypeEditor title={title} type={type} types={types} />
        );
      }}
    </SettingsGate>
  );
}
