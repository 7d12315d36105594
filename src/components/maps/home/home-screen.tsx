import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/common/banner';
import { HomeMap } from '@/components/maps/home/home-map';
import { OwnPositionLine } from '@/components/maps/home/own-position-line';
import { ShiftBanner } from '@/components/shifts/shift-banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useStreetPacks } from '@/hooks/maps/use-map-data';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function SearchButton() {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-label={t('maps.home.search')}
      onPress={() => router.push('/search')}
      className="min-h-12 flex-row items-center gap-3 rounded-xl border border-line bg-card px-4 shadow-md"
    >
      <Icon as={Search} />
      <Text numberOfLines={1} className="flex-1 text-muted">
        {t('maps.home.searchPlaceholder')}
      </Text>
    </Pressable>
  );
}

function MissingRegionHint() {
  const { t } = useTranslation();
  const action = { label: t('maps.home.downloadRegion'), onPress: () => router.push('/settings/regions') };
  return useStreetPacks()?.length === 0 ? (
    <Banner tone="info" icon={Download} message={t('maps.home.noRegion')} action={action} />
  ) : null;
}

function StartCard() {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-xl border border-line bg-card p-4 shadow-md">
      <OwnPositionLine />
      <Button
        size="large"
        icon={Siren}
        label={t('maps.home.startOperation')}
        onPress={() => router.push('/search?mode=operation')}
      />
    </View>
  );
}

function TopControls() {
  return (
    <>
      <SearchButton />
      <ShiftBanner />
      <MissingRegionHint />
    </>
  );
}

/** The controls lie beside the map, where they would otherwise cover most of a low screen. */
function WideHomeScreen() {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row bg-screen" style={{ paddingLeft: left, paddingRight: right }}>
      <View className="w-88 max-w-[50%] border-r border-line" style={{ paddingTop: top }}>
        <ScrollView contentContainerClassName="gap-2 px-3 pt-3 pb-2">
          <TopControls />
        </ScrollView>
        <View className="px-3 pb-3">
          <StartCard />
        </View>
      </View>
      <HomeMap insets={{ top, bottom: 0 }} />
    </View>
  );
}

function NarrowHomeScreen() {
  const safeArea = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  return (
    <View className="flex-1">
      <HomeMap insets={{ top, bottom }} />
      <View
        className="absolute top-0 right-0 left-0 gap-2 px-4"
        style={[styles.passThrough, { paddingTop: safeArea.top + 12 }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <TopControls />
      </View>
      <View
        className="absolute right-0 bottom-0 left-0 px-4 pb-3"
        style={styles.passThrough}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        <StartCard />
      </View>
    </View>
  );
}

export function HomeScreen() {
  return useIsWideLayout() ? <WideHomeScreen /> : <NarrowHomeScreen />;
}
