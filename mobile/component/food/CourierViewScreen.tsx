import type { DriverOrder } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressDetails, addressTitle, areaName } from '@/component/addresses/wording';
import { Card, LinkButton, ListRow, QueryView, Screen } from '@/component/common';
import { AreaCircle, MapView, Marker, MarkerDisc } from '@/component/map';
import { PrivacyNote } from '@/component/privacy/PrivacyNote';
import { Sight } from '@/component/privacy/ViewerCard';
import { goTo, type ScreenProps } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { useCourierView } from './queries';

type Props = { view: DriverOrder };

function Whereabouts({ view: { door, dropArea } }: Props): ReactNode {
  const centre = door ?? dropArea;
  if (!centre) return null;
  return (
    <View className="h-44">
      <MapView interactive={false} camera={{ centre, zoom: door ? 16 : 14 }}>
        {door ? (
          <Marker at={door}>
            <MarkerDisc icon="home" />
          </Marker>
        ) : (
          <AreaCircle centre={centre} radiusM={policy.jobs.coarseGridM} />
        )}
      </MapView>
    </View>
  );
}

function Destination({ view: { door, dropArea, neighbourhood } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!door) {
    const area = dropArea ? areaName(dropArea) : neighbourhood;
    return <ListRow icon="map-outline" label={t('privacy.courier.area')} title={area} />;
  }
  const wishes = (['dontRing', 'leaveAtDoor'] as const).filter((wish) => door[wish]);
  const lines = [
    addressDetails(door),
    door.note && `“${door.note}”`,
    ...wishes.map((wish) => t(`food.wishes.${wish}`)),
  ];
  return (
    <ListRow
      icon="home-outline"
      label={t('privacy.courier.door')}
      title={addressTitle(door)}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

function CourierSight({ view }: Props): ReactNode {
  const { t } = useTranslation();
  const stage = view.door ? 'carrying' : view.dropArea ? 'waiting' : 'ended';
  const banknote = view.door?.payingWithKurus;
  return (
    <>
      <PrivacyNote title={t(`privacy.courier.${stage}.title`)} body={t(`privacy.courier.${stage}.body`)} />
      <Card bare>
        <Whereabouts view={view} />
        <View className="gap-3 p-3.5">
          <Destination view={view} />
          <ListRow
            icon="receipt-outline"
            label={t('privacy.courier.code')}
            title={`#${view.code}`}
            subtitle={`${view.restaurant.name} · ${t('privacy.courier.items', { count: view.itemCount })}`}
          />
          <ListRow
            icon="cash-outline"
            label={t(view.needsTerminal ? 'payments.terminal' : 'privacy.courier.cash')}
            title={view.cashToCollectKurus ? formatMoney(view.cashToCollectKurus) : t('privacy.courier.noCash')}
            subtitle={banknote ? t('privacy.courier.banknote', { amount: formatMoney(banknote) }) : undefined}
          />
          {view.tipKurus ? (
            <ListRow icon="heart-outline" label={t('food.tip.title')} title={formatMoney(view.tipKurus)} />
          ) : null}
        </View>
      </Card>
      <Card tone="grey">
        <Sight seen={false} what={t('privacy.courier.never')} />
      </Card>
      <LinkButton label={t('privacy.title')} onPress={() => goTo('Privacy')} />
    </>
  );
}

/** Drawn from the very view that the courier's app gets, so it cannot drift from the truth. */
export default function CourierViewScreen({ route }: ScreenProps<'CourierView'>): ReactNode {
  const { t } = useTranslation();
  const view = useCourierView(route.params.id);
  return (
    <Screen title={t('privacy.courier.title')}>
      <QueryView query={view}>{(seen) => <CourierSight view={seen} />}</QueryView>
    </Screen>
  );
}
