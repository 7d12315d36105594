import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import type { Offence } from '@/models/offences/offence';

import { OffenceCard } from './offence-card';

interface OffenceListProps {
  offences: Offence[];
  header?: ReactElement;
  footer?: ReactElement;
  showsVariantCount?: boolean;
  bottomInset?: number;
  ref?: Ref<FlashListRef<Offence>>;
}

export const LIST_COLUMN_CLASS_NAME = 'w-full max-w-[720px] self-center px-4';

export function OffenceList({ offences, header, footer, showsVariantCount, bottomInset = 0, ref }: OffenceListProps) {
  return (
    <FlashList
      ref={ref}
      data={offences}
      keyExtractor={(offence) => offence.code}
      renderItem={({ item }) => (
        <View className={`${LIST_COLUMN_CLASS_NAME} pb-2`}>
          <OffenceCard offence={item} showsVariantCount={showsVariantCount} />
        </View>
      )}
      ListHeaderComponent={<View className={LIST_COLUMN_CLASS_NAME}>{header}</View>}
      ListFooterComponent={<View className={LIST_COLUMN_CLASS_NAME}>{footer}</View>}
      contentContainerStyle={{ paddingBottom: bottomInset + 24 }}
      // New results start at the top; they do not follow a row that the previous results had too.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
