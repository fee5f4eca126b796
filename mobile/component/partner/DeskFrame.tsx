import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture, IconButton, PINNED_TEXT_SCALE, Screen, Segmented, Text } from '@/component/common';
import { goToDesk, openDrawer } from '@/services/navigation';
import { useWide } from '@/utils/useWide';
import { DeskBanners } from './DeskBanners';
import { PauseButton } from './PauseButton';
import { useOwnRestaurant } from './queries';
import { trySound } from './ringing/state';
import { WaitingBar } from './WaitingBar';
import { openingWords } from './wording';

const tabs = ['PartnerHome', 'PartnerMenu', 'PartnerHistory', 'PartnerSettings'] as const;

function Nameplate(): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant().data;
  const wide = useWide();
  return (
    <>
      {wide && restaurant && <DishPicture picture={restaurant} size={44} />}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {restaurant?.name ?? t('partner.title')}
        </Text>
        {restaurant && (
          <View className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${restaurant.open ? 'bg-success' : 'bg-danger'}`} />
            <Text variant="small" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="shrink">
              {openingWords(restaurant)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

interface Props {
  tab: (typeof tabs)[number];
  /** Scrolls itself. */
  children: ReactNode;
}

/** What the restaurant's four pages share: its name and state, the tabs, the pause, and whatever needs attention. */
export function DeskFrame({ tab, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const onBoard = tab === 'PartnerHome';
  const pages = (
    <Segmented
      tabs={tabs.map((key) => ({ key, label: t(`partner.tabs.${key}`) }))}
      value={tab}
      onChange={(key) => goToDesk(key)}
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
      <DeskBanners />
      {!onBoard && <WaitingBar className="w-full max-w-[728px] self-center" />}
    </View>
  );
  return (
    <Screen wide scroll={false} header={header}>
      <View className={`w-full flex-1 self-center ${onBoard ? '' : 'max-w-[760px]'}`}>{children}</View>
    </Screen>
  );
}
