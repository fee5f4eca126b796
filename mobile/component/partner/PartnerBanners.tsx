import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useUnreadThreads } from '@/component/chat/queries';
import { Banner, Button, LinkButton } from '@/component/common';
import { PauseBanner } from '@/component/home/PauseBanner';
import { usePause } from '@/component/home/queries';
import { InvitationBanner } from '@/component/restaurants/InvitationBanner';
import { useInvitations } from '@/component/restaurants/queries';
import { goTo, goToWorkspace } from '@/services/navigation';
import { useObservable } from '@/utils/observable';
import { useBoard, useIsOwner, useOwnMenu, useOwnRestaurant, useResumeOrders, useUpdateRestaurant } from './queries';
import { soundBlocked, trySound } from './ringing/state';

/** Each reason why the kitchen might miss an order or a message. They scroll, so that large text leaves the orders room. */
export function PartnerBanners(): ReactNode {
  const { t } = useTranslation();
  const silent = useObservable(soundBlocked);
  const stale = useBoard().isRefetchError;
  const { away, switchedOn, status } = useOwnRestaurant().data ?? {};
  const barred = status === 'suspended' || status === 'closed';
  const invited = Boolean(useInvitations().data?.items.length);
  const pause = usePause();
  const isOwner = useIsOwner();
  const switchOn = useUpdateRestaurant();
  const resume = useResumeOrders();
  const unread = useUnreadThreads().filter(({ from }) => from === 'customer');
  const { height } = useWindowDimensions();
  if (!pause && !silent && !stale && switchedOn !== false && !away && !barred && !invited && unread.length === 0)
    return null;
  return (
    <ScrollView style={{ maxHeight: height / 3 }} contentContainerClassName="gap-2">
      {silent && (
        <Banner
          tone="danger"
          icon="volume-mute"
          title={t('partner.sound.blocked')}
          trailing={<LinkButton label={t('partner.sound.turnOn')} onPress={trySound} />}
        />
      )}
      {stale && <Banner tone="danger" icon="cloud-offline" title={t('partner.board.stale')} />}
      {barred && (
        <Banner
          tone="danger"
          icon="eye-off"
          title={t(`members.hidden.${status}`)}
          body={t('members.hiddenBody')}
          trailing={<LinkButton label={t('support.title')} onPress={() => goTo('Support')} />}
        />
      )}
      {switchedOn === false && !barred && (
        <Banner
          icon="moon"
          title={t(status === 'new' ? 'members.hidden.new' : 'partner.off.title')}
          trailing={
            isOwner && (
              <LinkButton
                label={t('partner.off.switchOn')}
                onPress={() => switchOn.mutate({ body: { switchedOn: true } })}
              />
            )
          }
        />
      )}
      {away && (
        <Banner tone="danger" icon="pause-circle" title={t('partner.away.title')} body={t('partner.away.body')}>
          <Button
            small
            variant="dark"
            label={t('partner.away.back')}
            busy={resume.isPending}
            onPress={() => resume.mutate({})}
          />
        </Banner>
      )}
      {unread.map(({ job }) => (
        <Banner
          key={job.id}
          icon="chatbubble-ellipses"
          title={`${t('chat.from.customer')} · #${job.code}`}
          trailing={<LinkButton label={t('chat.read')} onPress={() => goTo('Chat', { id: job.id })} />}
        />
      ))}
      <PauseBanner />
      <InvitationBanner />
    </ScrollView>
  );
}

/** A new restaurant's first step. */
export function EmptyMenuBanner(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (useOwnMenu().data?.items.length !== 0 || !isOwner) return null;
  return (
    <Banner
      icon="book"
      title={t('partner.board.noMenu')}
      trailing={<LinkButton label={t('partner.board.addDishes')} onPress={() => goToWorkspace('PartnerMenu')} />}
      className="mb-2"
    />
  );
}
