import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, PINNED_TEXT_SCALE, Text, Touchable } from '@/component/common';
import { lazyPart } from '@/component/feature';
import FoodTab from '@/component/food/FoodTab';
import type { HomeTabs } from './features';
import { inBoundary } from './ScreenStack';

const Tabs = createBottomTabNavigator<HomeTabs>();
const RideTab = lazyPart(() => import('@/component/rides/RideTab'));

const tabs = [
  { name: 'RideTab', icon: 'scooter', label: 'home.ride' },
  { name: 'FoodTab', icon: 'fast-food', label: 'home.food' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="border-t border-hairline bg-white px-5 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      <View role="tablist" className="w-full max-w-[380px] flex-row gap-2">
        {tabs.map(({ name, icon, label }, index) => {
          const selected = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className={`min-h-12 flex-1 flex-row items-center justify-center gap-2 rounded-full active:opacity-60 ${selected ? 'bg-brand' : 'bg-white'}`}
            >
              <Icon name={icon} size={22} color={selected ? 'ink' : 'body'} />
              <Text
                variant="strong"
                color={selected ? 'ink' : 'body'}
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                numberOfLines={1}
                className="shrink"
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function CustomerNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      initialRouteName="FoodTab"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={inBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="RideTab" component={RideTab} />
      <Tabs.Screen name="FoodTab" component={FoodTab} />
    </Tabs.Navigator>
  );
}
