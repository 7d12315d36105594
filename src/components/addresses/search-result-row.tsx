import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/list';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatDistance } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';
import { formatResultSubtitle } from '@/models/addresses/format-address';
import { getSelectedAddress, type SearchResult } from '@/models/addresses/search-result';

import { RESULT_ICONS } from './result-icons';

export interface ResultActions {
  onSelect(address: AddressRef, templateId: string | null): void;
  /** Adds a second button to each row, for when a tap on the row itself starts an operation. */
  onPreview?(address: AddressRef, templateId: string | null): void;
  /** Puts a street into the search field, ready for its house number. */
  onComplete(text: string): void;
}

interface SearchResultRowProps {
  result: SearchResult;
  actions: ResultActions;
  templateId?: string | null;
  title?: string;
  subtitle?: string;
  icon?: IconComponent;
}

function RowButton({ result, actions, templateId = null }: SearchResultRowProps) {
  const { t } = useTranslation();
  const { kind, label: location } = result.address;
  const { onPreview, onComplete } = actions;
  if (
    kind === 'street' &&
    templateId === null &&
    result.deviations.every((deviation) => deviation.kind === 'correctedName')
  ) {
    const label = t('addresses.search.completeQuery', { location });
    return (
      <IconButton
        icon={ArrowUpLeft}
        color="muted"
        label={label}
        onPress={() => onComplete(`${location} `)}
        className="-mr-3"
      />
    );
  }
  return onPreview ? (
    <IconButton
      icon={MapIcon}
      color="accent"
      label={t('addresses.search.showPreview', { location })}
      onPress={() => onPreview(getSelectedAddress(result), templateId)}
      className="-mr-3"
    />
  ) : null;
}

export function SearchResultRow({ result, actions, templateId = null, title, subtitle, icon }: SearchResultRowProps) {
  const { t } = useTranslation();
  const { address, category, deviations, distanceMeters } = result;
  const secondLine = subtitle ?? formatResultSubtitle(result);
  return (
    <View className="flex-row items-center">
      <Pressable
        onPress={() => actions.onSelect(getSelectedAddress(result), templateId)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <IconTile icon={icon ?? RESULT_ICONS[category ?? address.kind]} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="strong" className="flex-1">
              {title ?? address.label}
            </Text>
            {distanceMeters === null ? null : (
              <Text variant="secondary" isTabular>
                {formatDistance(distanceMeters)}
              </Text>
            )}
          </View>
          {secondLine ? <Text variant="secondary">{secondLine}</Text> : null}
          {address.detail ? <Text variant="secondary">{t('addresses.detail', { detail: address.detail })}</Text> : null}
          {deviations.map(({ kind, text }, index) => (
            <View key={index} className="mt-1 flex-row items-center gap-1.5">
              <Icon as={TriangleAlert} size={14} color="warning" />
              <Text variant="label" className="flex-1 text-warning">
                {t(`addresses.deviations.${kind}`, { text })}
              </Text>
            </View>
          ))}
        </View>
      </Pressable>
      <RowButton result={result} actions={actions} templateId={templateId} />
    </View>
  );
}
