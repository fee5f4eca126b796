import type { DeskRestaurant, DeskRestaurantSummary } from '@moto/contract/desk-restaurants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, DishPicture, ListRow, SectionTitle, StatusChip } from '@/component/common';
import { InviteSheet } from '@/component/restaurants/InviteSheet';
import { TeamList } from '@/component/restaurants/TeamList';
import { useCategoryName } from '@/component/restaurants/useCategoryName';
import { goTo } from '@/services/navigation';
import { useMe } from '@/store/store';
import { formatDistance, formatNumber } from '@/utils/format';
import { DetailPane } from '../DetailPane';
import { Fact } from '../Fact';
import { Commission } from './Commission';
import {
  useDeskRestaurant,
  useInviteToRestaurant,
  useRemoveRestaurantMember,
  useWithdrawRestaurantInvitation,
} from './queries';
import { StatusButton } from './StatusButton';

const tones = { new: 'brand', suspended: 'danger', closed: 'neutral' } as const;

export function RestaurantHeading({ restaurant }: { restaurant: DeskRestaurantSummary }): ReactNode {
  const { t } = useTranslation();
  const { name, area, status } = restaurant;
  return (
    <ListRow
      leading={<DishPicture picture={restaurant} size={44} />}
      title={name}
      subtitle={area}
      trailing={
        status !== 'listed' && <StatusChip tone={tones[status]} label={t(`agent.restaurants.status.${status}`)} />
      }
    />
  );
}

function Facts({ restaurant }: { restaurant: DeskRestaurant }): ReactNode {
  const { t } = useTranslation();
  const categoryName = useCategoryName();
  const { id, open, away, category, radiusKm, dishCount, runningOrders } = restaurant;
  return (
    <Card className="gap-2">
      <RestaurantHeading restaurant={restaurant} />
      <Fact
        label={t('agent.restaurants.now')}
        value={t(`agent.restaurants.taking.${open ? 'yes' : away ? 'away' : 'no'}`)}
      />
      <Fact label={t('agent.restaurants.runningOrders')} value={formatNumber(runningOrders)} />
      <Fact label={t('agent.restaurants.dishes')} value={formatNumber(dishCount)} />
      <Fact label={t('agent.restaurants.form.category')} value={categoryName(category)} />
      <Fact label={t('partner.radius.title')} value={formatDistance(radiusKm * 1000)} />
      {(['legalName', 'taxNumber', 'address'] as const).map((name) => (
        <Fact key={name} label={t(`members.legal.${name}`)} value={restaurant[name] || t('members.legal.missing')} />
      ))}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          small
          variant="outline"
          icon="pencil"
          label={t('agent.restaurants.edit')}
          onPress={() => goTo('EditRestaurant', { id })}
          className="grow"
        />
        <Button
          small
          variant="outline"
          icon="document-text-outline"
          label={t('agent.restaurants.loadMenu')}
          onPress={() => goTo('LoadMenu', { id })}
          className="grow"
        />
      </View>
    </Card>
  );
}

function Invite({ id, transfers, onClose }: { id: string; transfers: boolean; onClose: () => void }): ReactNode {
  const invite = useInviteToRestaurant({ inlineError: true, onSuccess: onClose });
  return (
    <InviteSheet
      transfers={transfers}
      sending={invite}
      onSend={(body) => invite.mutate({ params: { id }, body: { ...body, transfers } })}
      onClose={onClose}
    />
  );
}

function Members({ restaurant }: { restaurant: DeskRestaurant }): ReactNode {
  const { t } = useTranslation();
  const { id } = restaurant;
  const [sheet, setSheet] = useState<'invite' | 'transfer'>();
  const remove = useRemoveRestaurantMember();
  const withdraw = useWithdrawRestaurantInvitation();
  return (
    <>
      <SectionTitle title={t('members.title')} />
      <TeamList
        team={restaurant}
        onRemove={(memberId) => remove.mutate({ params: { id, memberId } })}
        onWithdraw={(invitationId) => withdraw.mutate({ params: { id, invitationId } })}
      />
      <View className="flex-row flex-wrap gap-2">
        {(['invite', 'transfer'] as const).map((each) => (
          <Button
            key={each}
            small
            variant="outline"
            label={t(`members.${each}.title`)}
            onPress={() => setSheet(each)}
            className="grow"
          />
        ))}
      </View>
      {sheet && <Invite id={id} transfers={sheet === 'transfer'} onClose={() => setSheet(undefined)} />}
    </>
  );
}

export function RestaurantDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { manager } = useMe();
  return (
    <DetailPane query={useDeskRestaurant(id)}>
      {(restaurant) => (
        <>
          {restaurant.status !== 'listed' && (
            <Banner
              tone={restaurant.status === 'new' ? undefined : 'danger'}
              icon="eye-off"
              title={t(`agent.restaurants.hidden.${restaurant.status}`)}
              body={restaurant.reason || undefined}
            />
          )}
          <Facts restaurant={restaurant} />
          {manager && <Commission restaurant={restaurant} />}
          <Members restaurant={restaurant} />
          <View className="flex-row flex-wrap gap-2 pt-3">
            {!restaurant.closed && <StatusButton restaurant={restaurant} flag="suspended" />}
            <StatusButton restaurant={restaurant} flag="closed" />
          </View>
        </>
      )}
    </DetailPane>
  );
}
