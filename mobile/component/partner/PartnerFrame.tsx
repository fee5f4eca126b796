import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen, Segmented } from '@/component/common';
import { goToWorkspace, openDrawer } from '@/services/navigation';
import { useWide } from '@/utils/useWide';
import { PartnerBanners } from './PartnerBanners';
import { Nameplate } from './Nameplate';
import { PauseButton } from './PauseButton';
import { trySound } from './ringing/state';
import { WaitingBar } from './WaitingBar';

const tabs = ['PartnerHome', 'PartnerMenu', 'PartnerHistory', 'PartnerSettings'] as const;

interface Props {
  tab: (typeof tabs)[number];
  /** Scrolls itself. */
  children: ReactNode;
}

/** What the restaurant's four pages share: its name and state, the tabs, the pause, and whatever needs attention. */
export function PartnerFrame({ tab, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const onBoard = tab === 'PartnerHome';
  const pages = (
    <Segmented
      tabs={tabs.map((key) => ({ key, label: t(`partner.tabs.${key}`) }))}
      value={tab}
      onChange={(key) => goToWorkspace(key)}
    />
  );
  const header = (
    <View className="gap-2 px-4 py-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row items-center gap-2.5">
          <IconButton icon="menu" label={t('common.menu')} onPress={openDrawer} />
          <Nameplate />
        </View>
        {wide && pages}
        <View className={`flex-row items-center justify-end gap-2 ${wide ? 'flex-1' : ''}`}>
          <IconButton icon="volume-high-outline" label={t('partner.sound.try')} onPress={trySound} />
          <PauseButton />
        </View>
      </View>
      {!wide && pages}
      <PartnerBanners />
      {!onBoard && <WaitingBar className="w-full max-w-[728px] self-center" />}
    </View>
  );
  return (
    <Screen wide scroll={false} header={header}>
      <View className={`w-full flex-1 self-center ${onBoard ? '' : 'max-w-[760px]'}`}>{children}</View>
    </Screen>
  );
}
