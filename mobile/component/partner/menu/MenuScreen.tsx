import { MINUTE } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, EmptyState, QueryView, Skeleton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { PartnerFrame } from '../PartnerFrame';
import { useIsOwner, useOtherOwnedBranches, useOwnMenu } from '../queries';
import { CopyMenuSheet } from './CopyMenuSheet';
import { MenuList } from './MenuList';

/** No event tells of a sold-out dish that comes back in the morning. */
const polling = { refetchInterval: MINUTE };

function EmptyMenu(): ReactNode {
  const { t } = useTranslation();
  const [copying, setCopying] = useState(false);
  const canCopy = useOtherOwnedBranches().length > 0;
  if (!useIsOwner()) return <EmptyState art="clipboard" title={t('partner.menu.empty')} />;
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
        {canCopy && (
          <Button
            variant="secondary"
            label={t('members.copy.title')}
            onPress={() => setCopying(true)}
            className="min-w-[200px] max-w-full"
          />
        )}
      </View>
      {copying && <CopyMenuSheet onClose={() => setCopying(false)} />}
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
    <PartnerFrame tab="PartnerMenu">
      <QueryView query={menu} skeleton={skeleton}>
        {(data) => (data.items.length > 0 ? <MenuList menu={data} /> : <EmptyMenu />)}
      </QueryView>
    </PartnerFrame>
  );
}
