import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { OffenceFilter } from '@/models/offences/filter';

import { FineRangeControl } from './fine-range-control';

interface OffenceFilterPanelProps {
  filter: OffenceFilter;
  onChange(filter: OffenceFilter): void;
}

export const OffenceFilterPanel = memo(function OffenceFilterPanel({ filter, onChange }: OffenceFilterPanelProps) {
  const { t } = useTranslation();
  // No warning fine carries points or a driving ban, so choosing one side clears the other.
  return (
    <View>
      <FineRangeControl range={filter.fineRange} onChange={(fineRange) => onChange({ ...filter, fineRange })} />
      <ChipRow isScrollable>
        <Chip
          label={t('offences.filter.warningFine')}
          isSelected={filter.isWarningFineOnly}
          onPress={() =>
            onChange({
              ...filter,
              isWarningFineOnly: !filter.isWarningFineOnly,
              requiresPoints: false,
              requiresDrivingBan: false,
            })
          }
        />
        <Chip
          label={t('offences.filter.points')}
          isSelected={filter.requiresPoints}
          onPress={() => onChange({ ...filter, requiresPoints: !filter.requiresPoints, isWarningFineOnly: false })}
        />
        <Chip
          label={t('offences.filter.drivingBan')}
          isSelected={filter.requiresDrivingBan}
          onPress={() =>
            onChange({ ...filter, requiresDrivingBan: !filter.requiresDrivingBan, isWarningFineOnly: false })
          }
        />
      </ChipRow>
    </View>
  );
});
