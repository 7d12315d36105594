import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useAreColorsLocked } from '@/hooks/settings/use-settings';
import { BASIC_COLORS, SUPPORTER_COLORS, type UserColorName } from '@/lib/theme/user-colors';

const ALL_COLORS = Object.entries({ ...BASIC_COLORS, ...SUPPORTER_COLORS }) as [UserColorName, string][];

interface ColorPickerProps {
  /** "#RRGGBB". */
  value: string;
  onChange(color: string): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const areColorsLocked = useAreColorsLocked();

  return (
    <Field label={t('settings.colors.label')} hint={areColorsLocked ? t('settings.colors.lockedHint') : undefined}>
      <View role="radiogroup" aria-label={t('settings.colors.label')} className="flex-row flex-wrap">
        {ALL_COLORS.map(([name, color]) => {
          const isSelected = color === value;
          const isLocked = areColorsLocked && name in SUPPORTER_COLORS && !isSelected;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`settings.colors.names.${name}`)}
              disabled={isLocked}
              onPress={() => onChange(color)}
              className="h-12 w-1/6 items-center justify-center"
            >
              <View className="h-9 w-9 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
                {isSelected || isLocked ? <Icon as={isSelected ? Check : Lock} size={18} color="ink" /> : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
