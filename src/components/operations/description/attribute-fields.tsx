import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelTextField } from '@/components/operations/active/panel-parts';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import {
  ATTRIBUTE_KEYS,
  type AttributeKey,
  type DescriptionAttributes,
  type SubjectKind,
  toggleAttribute,
} from '@/models/operations/description';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

const MULTIPLE_CHOICE_KEYS: AttributeKey[] = ['weapon', 'hair', 'color'];

interface AttributeProps {
  attributes: DescriptionAttributes;
  onChange(changes: { attributes: DescriptionAttributes }): void;
}

interface AttributeRowProps {
  title: string;
  children: ReactNode;
}

function AttributeRow({ title, children }: AttributeRowProps) {
  return (
    <View role="group" aria-label={title} className="mt-1">
      <Text variant="section">{title}</Text>
      {children}
    </View>
  );
}

function OptionChips({
  name,
  attributes,
  onChange,
}: AttributeProps & { name: Exclude<AttributeKey, 'clothing' | 'licencePlate'> }) {
  const { t } = useTranslation();
  const options: string[] = t(`operations.description.options.${name}`, { returnObjects: true });
  return (
    <AttributeRow title={t(`operations.description.attributes.${name}`)}>
      <ChipRow isScrollable>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={attributes[name]?.includes(option) ?? false}
            onPress={() =>
              onChange({ attributes: toggleAttribute(attributes, name, option, !MULTIPLE_CHOICE_KEYS.includes(name)) })
            }
          />
        ))}
      </ChipRow>
    </AttributeRow>
  );
}

/** A garment, then its colour: two taps give "schwarze Jacke". */
function ClothingChips({ attributes, onChange }: AttributeProps) {
  const { t } = useTranslation();
  const garments = t('operations.description.garments', { returnObjects: true });
  const [garment, setGarment] = useState<(typeof garments)[number] | null>(null);
  const chosen = attributes.clothing ?? [];

  function handleToggle(clothing: string): void {
    setGarment(null);
    onChange({ attributes: toggleAttribute(attributes, 'clothing', clothing, false) });
  }

  return (
    <AttributeRow title={t('operations.description.attributes.clothing')}>
      <ChipRow isScrollable>
        {garments.map((option) => (
          <Chip
            key={option.name}
            label={option.name}
            isAccent={option.name === garment?.name}
            onPress={() => setGarment(option.name === garment?.name ? null : option)}
          />
        ))}
      </ChipRow>
      {garment ? (
        <View className="py-1">
          <ChipRow>
            {t('operations.description.colorStems', { returnObjects: true }).map((stem) => (
              <Chip
                key={stem}
                label={stem + garment.ending}
                accessibilityLabel={`${stem}${garment.ending} ${garment.name}`}
                onPress={() => handleToggle(`${stem}${garment.ending} ${garment.name}`)}
              />
            ))}
            <Chip label={t('operations.description.unknownColor')} onPress={() => handleToggle(garment.name)} />
          </ChipRow>
        </View>
      ) : null}
      {chosen.length > 0 ? (
        <View className="py-1">
          <ChipRow>
            {chosen.map((clothing) => (
              <Chip key={clothing} isSelected icon={X} label={clothing} onPress={() => handleToggle(clothing)} />
            ))}
          </ChipRow>
        </View>
      ) : null}
    </AttributeRow>
  );
}

function LicencePlateField({ attributes, onChange }: AttributeProps) {
  const { t } = useTranslation();
  return (
    <PanelTextField
      label={t('operations.description.attributes.licencePlate')}
      placeholder={t('operations.description.licencePlatePlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTHS.attribute}
      value={attributes.licencePlate?.[0] ?? ''}
      onChangeText={(text) => onChange({ attributes: { ...attributes, licencePlate: [text] } })}
    />
  );
}

/** Memoised, so that typing free text does not render some seventy chips again. */
export const AttributeFields = memo(function AttributeFields({
  kind,
  ...props
}: AttributeProps & { kind: SubjectKind }) {
  return (
    <>
      {kind === 'vehicle' ? <LicencePlateField {...props} /> : null}
      {[...ATTRIBUTE_KEYS[kind]]
        .filter((name) => name !== 'licencePlate')
        .map((name) =>
          name === 'clothing' ? (
            <ClothingChips key={name} {...props} />
          ) : (
            <OptionChips key={name} name={name} {...props} />
          ),
        )}
    </>
  );
});
