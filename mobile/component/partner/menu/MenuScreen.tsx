import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, FloatingPlus, QueryView, Skeleton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { DeskFrame } from '../DeskFrame';
import { useOwnMenu } from '../queries';
import { MenuList } from './MenuList';

function EmptyMenu(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center px-5">
      <View className="items-center">
        <EmptyState
          art="clipboard"
          title={t('partner.menu.empty')}
          body={t('partner.menu.emptyBody')}
          action={{ label: t('partner.importing.title'), onPress: () => goTo('PartnerImport') }}
        />
        <Button
          variant="secondary"
          label={t('partner.menu.add')}
          onPress={() => goTo('PartnerNewDish')}
          className="-mt-5 min-w-[200px]"
        />
      </View>
    </View>
  );
}

export default function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const menu = useOwnMenu();
  const plus = menu.data?.items.length ? (
    <FloatingPlus label={t('partner.menu.add')} onPress={() => goTo('PartnerNewDish')} />
  ) : null;
  const skeleton = (
    <View className="p-5">
      <Skeleton rows={6} height={64} />
    </View>
  );
  return (
    <DeskFrame tab="PartnerMenu" floating={plus}>
      <QueryView query={menu} skeleton={skeleton}>
        {(data) => (data.items.length > 0 ? <MenuList menu={data} /> : <EmptyMenu />)}
      </QueryView>
    </DeskFrame>
  );
}
