import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/common/banner';
import { SearchField } from '@/components/ui/search-field';
import { useHasRegionPack, useOfflineSearch, useSearchOrigin } from '@/hooks/addresses/use-address-search';
import { useOnlineSearch } from '@/hooks/addresses/use-online-search';
import { useSavedLocations } from '@/hooks/addresses/use-saved-locations';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { AddressRef } from '@/models/addresses/address-ref';

import { OnlineSearchNotices } from './online-search-notices';
import { TemplateSection } from './result-sections';
import type { ResultActions } from './search-result-row';
import { SearchResults } from './search-results';
import { RecentLocations, SearchExamples } from './search-suggestions';

export interface AddressSearchProps {
  /** `templateId` is set when the user chose a template. */
  onSelect(address: AddressRef, templateId: string | null): void;
  /** Adds a button that opens the preview to each result. */
  onPreview?(address: AddressRef, templateId: string | null): void;
  /** Stands left of the field, such as a back button. */
  leading?: ReactNode;
  /** Stays between the field and the results. */
  hint?: ReactNode;
  /** Further ways to choose a location, shown while the field is empty. */
  shortcuts?: ReactNode;
  /** Called before the search opens the region settings, so that an overlay can close. */
  onLeave?(): void;
  autoFocus?: boolean;
}

/** One field for every kind of location, with its results. Fills its parent and scrolls by itself. */
export function AddressSearch({
  onSelect,
  onPreview,
  leading,
  hint,
  shortcuts,
  onLeave,
  autoFocus = true,
}: AddressSearchProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const fieldRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState('');
  const text = typedText.trim();
  const origin = useSearchOrigin();
  const offline = useOfflineSearch(text, origin);
  const online = useOnlineSearch(text, origin);
  const saved = useSavedLocations(text, origin);
  const hasPack = useHasRegionPack() ?? true;
  const addRecentLocation = useCommand(useServices().addresses.addRecentLocation);

  const actions: ResultActions = {
    onSelect(address, templateId) {
      Keyboard.dismiss();
      onSelect(address, templateId);
      if (templateId === null) {
        addRecentLocation.run(address);
      }
    },
    onPreview,
    onComplete(completedText) {
      setTypedText(completedText);
      fieldRef.current?.focus();
    },
  };

  function handleOpenRegions() {
    onLeave?.();
    router.push('/settings/regions');
  }

  return (
    <View className="w-full max-w-[720px] flex-1 self-center">
      <View className={`flex-row items-center py-2 pr-4 ${leading ? 'pl-1' : 'pl-4'}`}>
        {leading}
        <SearchField
          ref={fieldRef}
          label={t('addresses.search.title')}
          placeholder={t('addresses.search.placeholder')}
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={online.submit}
          autoFocus={autoFocus}
          className="flex-1"
        />
      </View>
      {hint}
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" className="flex-1">
        <View className="gap-4 px-4 pt-2" style={{ paddingBottom: bottom + 24 }}>
          <OnlineSearchNotices online={online} />
          {hasPack ? null : (
            <Banner
              tone="info"
              icon={Download}
              message={t('addresses.search.noPackMessage')}
              action={{ label: t('addresses.search.downloadRegion'), onPress: handleOpenRegions }}
            />
          )}
          {text === '' ? shortcuts : null}
          <TemplateSection results={saved.templates} actions={actions} />
          {text === '' ? (
            saved.recentLocations.length > 0 ? (
              <RecentLocations results={saved.recentLocations} actions={actions} />
            ) : (
              <SearchExamples onChoose={actions.onComplete} />
            )
          ) : (
            <SearchResults
              text={text}
              offline={offline}
              online={online}
              saved={saved}
              hasPack={hasPack}
              actions={actions}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
