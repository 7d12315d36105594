import { useTranslation } from 'react-i18next';

import { listActiveTypes } from '@/models/shifts/shift-type';

import { SettingsGate } from '../parts/settings-gate';
import { PatternEditor } from './pattern-editor';
import { StarterTypesScreen } from './starter-types-screen';

export function PatternScreen() {
  const { t } = useTranslation();
  return (
    <SettingsGate title={t('shifts.pattern.title')}>
      {(settings) =>
        listActiveTypes(settings.types).length === 0 ? <StarterTypesScreen /> : <PatternEditor settings={settings} />
      }
    </SettingsGate>
  );
}
