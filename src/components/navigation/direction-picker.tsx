import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getCompassPoint } from '@/models/navigation/search-area/compass';

/** Laid out like a compass rose, with "unknown" in the middle. */
const HEADING_ROWS = [
  [315, 0, 45],
  [270, null, 90],
  [225, 180, 135],
];

interface DirectionPickerProps {
  headingDegrees: number | null;
  onChange(headingDegrees: number | null): void;
}

export function DirectionPicker({ headingDegrees, onChange }: DirectionPickerProps) {
  const { t } = useTranslation();

  function renderOption(heading: number | null) {
    const isSelected = heading === headingDegrees;
    return (
      <Pressable
        key={String(heading)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(heading)}
        className={`min-h-14 flex-1 items-center justify-center rounded-xl py-1 ${isSelected ? 'bg-primary' : 'bg-inset'}`}
      >
        <View style={{ transform: [{ rotate: `${heading ?? 0}deg` }] }}>
          <Icon as={heading === null ? CircleQuestionMark : ArrowUp} color={isSelected ? 'onPrimary' : 'foreground'} />
        </View>
        <Text variant="label" className={isSelected ? 'text-on-primary' : undefined}>
          {heading === null
            ? t('navigation.sightings.unknownDirection')
            : t(`navigation.compass.${getCompassPoint(heading, 8)}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('navigation.sightings.direction')} className="gap-2">
      {HEADING_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(renderOption)}
        </View>
      ))}
    </View>
  );
}
