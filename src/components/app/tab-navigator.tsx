import { Redirect } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActiveOperationBar } from '@/components/operations/active-operation-bar';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.map', icon: MapIcon },
  { routeName: 'operations', labelKey: 'common.tabs.operations', icon: Siren },
  { routeName: 'shifts', labelKey: 'common.tabs.shifts', icon: CalendarDays },
  { routeName: 'offences', labelKey: 'common.tabs.offences', icon: Scale },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: Ellipsis },
] as const;

// Tabs are as wide as their labels need, so that "Tatbestände" fits on a phone 320 wide.
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ActiveOperationBar />
      <View
        role="tablist"
        className="flex-row border-t border-line bg-card"
        style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-14 min-w-12 shrink grow items-center justify-center gap-1 py-1.5"
            >
              <Icon as={icon} size={24} color={isSelected ? 'accent' : 'muted'} />
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className={isSelected ? 'font-medium text-accent' : 'font-medium'}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  const isFirstRunComplete = useStore(useServices().settings.firstRun, (state) => state.isComplete);
  if (!isFirstRunComplete) {
    return <Redirect href="/first-run" />;
  }
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
