import { orderSteps, type CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ActionDisc, Footnote, IconButton, LinkButton, MapScreen, StepBar, Text } from '@/component/common';
import { DriverMarker, MapView, Marker, MarkerDisc, useFollowedDriver } from '@/component/map';
import { goTo } from '@/services/navigation';
import { formatTime } from '@/utils/format';
import { DriverCard } from '../DriverCard';
import { RestaurantMarker } from '../RestaurantMarker';
import { CancelOrder } from './CancelOrder';
import { Eta } from './Eta';
import { MovePin } from './MovePin';
import { OrderCode } from './OrderCode';
import { PlannedRoute } from './PlannedRoute';
import { headline, stepIndex } from './progress';
import { Setbacks } from './Setbacks';

const stepIcons = ['receipt', 'checkmark', 'flame', 'scooter', 'location'] as const;

function Steps({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const steps = orderSteps.map((step) => {
    const at = order.steps.find(({ status }) => status === step)?.at;
    return [t(`food.statuses.${step}`), ...(at ? [formatTime(at)] : [])].join('\n');
  });
  return <StepBar steps={steps} current={stepIndex(order)} icon={stepIcons[stepIndex(order)]} />;
}

/** An order under way, on the map. */
export function LiveOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { id, restaurant, address, driver } = order;
  const position = driver?.position;
  const courier = useFollowedDriver({ jobId: id, position, to: address });
  const map = (
    <MapView camera={{ fit: [restaurant, address, ...(position ? [position] : [])] }}>
      <RestaurantMarker restaurant={restaurant} />
      <Marker at={address} layer={1} name={t('food.tracking.yourDoor')}>
        <MarkerDisc icon="home" />
      </Marker>
      {position ? (
        <DriverMarker driver={courier} name={driver.firstName} />
      ) : (
        <PlannedRoute from={restaurant} to={address} />
      )}
    </MapView>
  );
  const receipt = (
    <IconButton
      icon="receipt-outline"
      tone="white"
      label={t('history.details')}
      onPress={() => goTo('OrderReceipt', { id })}
    />
  );
  return (
    <MapScreen title={restaurant.name} right={receipt} map={map}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-1/2">
          <Text variant="small" aria-live="polite">
            {headline(order)}
          </Text>
          <Eta order={order} courier={courier} />
        </View>
        <OrderCode code={order.code} />
      </View>
      <Setbacks order={order} />
      <Steps order={order} />
      {driver && <DriverCard driver={driver} label={t('food.tracking.yourCourier')} />}
      <View className="-mx-3 flex-row items-start justify-evenly gap-x-2">
        {!order.unreachable && <CallButton job={order} to="driver" label={t('food.tracking.callCourier')} />}
        <CallButton job={order} to="restaurant" label={t('food.tracking.callRestaurant')} />
        <MovePin order={order} />
        <ActionDisc icon="help-buoy" label={t('food.help')} onPress={() => goTo('NewTicket', { jobId: id })} />
      </View>
      {order.calls.length > 0 && <Footnote icon="shield-checkmark" text={t('calls.hidden')} />}
      <View className="-my-3 flex-row flex-wrap justify-evenly gap-x-3">
        <LinkButton
          icon="eye-outline"
          label={t('food.tracking.courierView')}
          onPress={() => goTo('CourierView', { id })}
        />
        <CancelOrder order={order} />
      </View>
    </MapScreen>
  );
}
