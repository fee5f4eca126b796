import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  CountBadge,
  Icon,
  NightGradient,
  PINNED_TEXT_SCALE,
  Text,
  Touchable,
  type IconName,
} from '@/component/common';
import { goToWorkspace, openDrawer } from '@/services/navigation';
import { useServiceName } from '@/services/service';
import { useMe } from '@/store/store';
import { useDeskCounts } from './queries';
import { queues, toolsFor, type SectionName } from './sections';

interface RowProps {
  screen: SectionName;
  icon: IconName;
  count?: number;
}

function SideRow({ screen, icon, count }: RowProps): ReactNode {
  const { t } = useTranslation();
  const active = useRoute().name === screen;
  const color = active ? 'ink' : 'white';
  return (
    <Touchable
      role="link"
      aria-current={active ? 'page' : undefined}
      onPress={() => goToWorkspace(screen)}
      className={`min-h-12 flex-row items-center gap-3 rounded-full pl-4 pr-3 active:opacity-60 ${active ? 'bg-brand' : 'bg-transparent'}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1">
        {t(`agent.section.${screen}`)}
      </Text>
      {count ? <CountBadge count={count} /> : null}
    </Touchable>
  );
}

export function SideBar(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { firstName, manager } = useMe();
  const serviceName = useServiceName();
  const counts = useDeskCounts().data;
  return (
    <View role="navigation" className="w-[220px]" style={{ paddingTop: top, paddingBottom: bottom }}>
      <NightGradient />
      <ScrollView contentContainerClassName="px-3 pt-5">
        <View className="flex-row flex-wrap items-baseline gap-x-2 px-4 pb-4">
          <Text variant="title" color="brand" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {serviceName}
          </Text>
          <Text role="heading" variant="small" color="night-text" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t('agent.title')}
          </Text>
        </View>
        <SideRow screen="AgentHome" icon="home-outline" />
        {queues.map(({ screen, icon, count }) => (
          <SideRow key={screen} screen={screen} icon={icon} count={counts?.[count]} />
        ))}
        <View className="mx-4 my-2 h-px bg-night-field" />
        {toolsFor(manager).map(({ screen, icon }) => (
          <SideRow key={screen} screen={screen} icon={icon} />
        ))}
      </ScrollView>
      <Touchable
        role="button"
        aria-label={t('common.menu')}
        onPress={openDrawer}
        className="flex-row items-center gap-3 px-5 pb-5 pt-2 active:opacity-60"
      >
        <Avatar name={firstName} size={44} />
        <View className="flex-1">
          <Text variant="smallStrong" color="white" numberOfLines={1} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {firstName}
          </Text>
          <Text variant="caption" color="night-text" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t(manager ? 'agent.team.manager' : 'agent.role.agent')}
          </Text>
        </View>
        <Icon name="menu" color="white" />
      </Touchable>
    </View>
  );
}
