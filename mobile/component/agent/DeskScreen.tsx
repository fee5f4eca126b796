import { useNavigation, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, CountBadge, Icon, NightGradient, Screen, Text, type IconName } from '@/component/common';
import { openDrawer, type ScreenProps } from '@/services/navigation';
import { useMe } from '@/store/store';
import { useWide } from '@/utils/useWide';
import type { AgentScreens } from './screens';
import { sections, useDeskCounts } from './sections';

interface RowProps {
  screen: keyof AgentScreens;
  icon: IconName;
  count?: number;
}

function SideRow({ screen, icon, count }: RowProps): ReactNode {
  const { t } = useTranslation();
  // Not `goToDesk`, which would drop a half-filled form without its question.
  const navigation = useNavigation<ScreenProps<'AgentHome'>['navigation']>();
  const active = useRoute().name === screen;
  const color = active ? 'ink' : 'white';
  return (
    <Pressable
      role="link"
      aria-current={active ? 'page' : undefined}
      onPress={() => navigation.navigate(screen, undefined, { pop: true })}
      className={`min-h-12 flex-row items-center gap-3 rounded-full pl-4 pr-3 active:opacity-60 ${active ? 'bg-brand' : 'bg-transparent'}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="smallStrong" color={color} className="flex-1">
        {t(`agent.section.${screen}`)}
      </Text>
      {count ? <CountBadge count={count} /> : null}
    </Pressable>
  );
}

function SideBar(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { firstName } = useMe();
  const counts = useDeskCounts();
  return (
    <View role="navigation" className="w-[220px]" style={{ paddingTop: top, paddingBottom: bottom }}>
      <NightGradient />
      <ScrollView contentContainerClassName="grow gap-1 px-3 py-5">
        <Text role="heading" variant="title" color="brand" className="px-4 pb-4">
          {t('agent.title')}
        </Text>
        <SideRow screen="AgentHome" icon="home-outline" />
        {sections.map(({ screen, icon, count }) => (
          <SideRow key={screen} screen={screen} icon={icon} count={count && counts?.[count]} />
        ))}
        <View className="grow" />
        <Pressable
          role="button"
          aria-label={t('common.menu')}
          onPress={openDrawer}
          className="flex-row items-center gap-3 px-2 active:opacity-60"
        >
          <Avatar name={firstName} size={44} />
          <Text variant="smallStrong" color="white" className="flex-1">
            {firstName}
          </Text>
          <Icon name="menu" color="white" />
        </Pressable>
      </ScrollView>
    </View>
  );
}

/** A screen of the desk. On a desktop the side bar stands beside it, in place of its back or menu button. */
export function DeskScreen(props: ComponentProps<typeof Screen>): ReactNode {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row bg-white">
      {wide && <SideBar />}
      <Screen {...props} left={wide ? 'none' : props.left} />
    </View>
  );
}
