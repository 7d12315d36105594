import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/format';
import { t as translate } from '@/lib/i18n';
import { formatVariant, type Offence } from '@/models/offences/offence';
import { findOption, getVariantChoices } from '@/models/offences/variant-choices';
import type { VariantDimension } from '@/models/offences/variants';

import { formatFine } from './offence-text';

function getDefaultOptionLabel(dimension: VariantDimension): string {
  const hasOwnLabel = dimension === 'vehicle' || dimension === 'role' || dimension === 'consequence';
  return translate(`offences.defaultOptions.${hasOwnLabel ? dimension : 'other'}`);
}

interface VariantRowProps {
  offence: Offence;
  label: string;
  isSelected: boolean;
  isFirst: boolean;
  onPress(): void;
}

function VariantRow({ offence, label, isSelected, isFirst, onPress }: VariantRowProps) {
  const { t } = useTranslation();
  const details = joinDetails(
    offence.code,
    offence.points > 0 && t('offences.row.points', { count: offence.points }),
    offence.drivingBanMonths > 0 && t('offences.row.drivingBan', { count: offence.drivingBanMonths }),
  );
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 border-line px-4 py-2 ${isFirst ? '' : 'border-t'} ${isSelected ? 'bg-accent-soft' : ''}`}
    >
      <View
        className={`h-5 w-5 items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent' : 'border-muted'}`}
      >
        {isSelected ? <View className="h-2.5 w-2.5 rounded-full bg-accent" /> : null}
      </View>
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        <Text variant="secondary" isTabular>
          {details}
        </Text>
      </View>
      <Text variant="strong" isTabular>
        {formatFine(offence.fineCents)}
      </Text>
    </Pressable>
  );
}

interface VariantSwitcherProps {
  offence: Offence;
  onSelect(offence: Offence): void;
}

export function VariantSwitcher({ offence: currentOffence, onSelect }: VariantSwitcherProps) {
  const { t } = useTranslation();
  const { switches, tableDimension, tableOffences } = getVariantChoices(currentOffence);

  function getRowLabel(offence: Offence): string {
    return tableDimension === null
      ? formatVariant(offence) || t('offences.detail.basicOffence')
      : (findOption(offence, tableDimension)?.label ?? getDefaultOptionLabel(tableDimension));
  }

  return (
    <>
      {switches.map(({ dimension, choices }) => (
        <Section key={dimension} title={t(`offences.dimensions.${dimension}`)}>
          <ChipRow>
            {choices.map(({ option, offence }) => {
              const label = option?.label ?? getDefaultOptionLabel(dimension);
              return (
                <Chip
                  key={label}
                  label={label}
                  isSelected={offence === currentOffence}
                  onPress={() => onSelect(offence)}
                />
              );
            })}
          </ChipRow>
        </Section>
      ))}
      <Section
        title={tableDimension === null ? t('offences.detail.variants') : t(`offences.dimensions.${tableDimension}`)}
      >
        <View role="radiogroup" aria-label={t('offences.detail.variants')}>
          <Card className="p-0">
            {tableOffences.map((offence, index) => (
              <VariantRow
                key={offence.code}
                offence={offence}
                label={getRowLabel(offence)}
                isSelected={offence === currentOffence}
                isFirst={index === 0}
                onPress={() => onSelect(offence)}
              />
            ))}
          </Card>
        </View>
      </Section>
    </>
  );
}
