import { MINUTE } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, EmptyState, QueryView, Skeleton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { DeskFrame } from '../DeskFrame';
import { useOwnMenu } from '../queries';
import { MenuList } from './MenuList';

/** No event tells of a sold-out dish that comes back in the morning. */
const polling = { refetchInterval: MINUTE };

function EmptyMenu(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 pb-5">
      <View className="items-center gap-2.5">
        <EmptyState art="clipboard" title={t('partner.menu.empty')} body={t('partner.menu.emptyBody')} />
        <Button
          label={t('partner.importing.title')}
          onPress={() => goTo('PartnerImport')}
          className="min-w-[200px] max-w-full"
        />
        <Button
          variant="secondary"
          label={t('partner.menu.add')}
          onPress={() => goTo('PartnerNewDish')}
          className="min-w-[200px] max-w-full"
        />
      </View>
    </ScrollView>
  );
}

export default function MenuScreen(): ReactNode {
  const menu = useOwnMenu(polling);
  const skeleton = (
    <View className="p-5">
      <Skeleton rows={6} height={64} />
    </View>
  );
  return (
    <DeskFrame tab="PartnerMenu">
      <QueryView query={menu} skeleton={skeleton}>
        {(data) => (data.items.length > 0 ? <MenuList menu={data} /> : <EmptyMenu />)}
      </QueryView>
    </DeskFrame>
  );
}
