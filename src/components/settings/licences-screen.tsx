import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/screen';
import { Sheet } from '@/components/common/sheet';
import { Divider, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { type Licences, loadLicences } from '@/data/licences';

export function LicencesScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { packages, texts } = loadLicences();
  const [selected, setSelected] = useState<Licences['packages'][number] | null>(null);

  return (
    <Screen title={t('settings.titles.licences')} isScrollable={false}>
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setSelected(item)} />
        )}
      />
      {selected ? (
        <Sheet isOpen title={selected.name} onClose={() => setSelected(null)}>
          <Text variant="secondary">{texts[selected.textIndex]}</Text>
        </Sheet>
      ) : null}
    </Screen>
  );
}
