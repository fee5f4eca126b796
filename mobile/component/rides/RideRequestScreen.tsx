import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/component/addresses/PlacePicker';
import {
  Banner,
  Button,
  ErrorLine,
  Footnote,
  LinkButton,
  Lockable,
  MapScreen,
  Skeleton,
  Text,
} from '@/component/common';
import { LocationBanner } from '@/component/home/LocationBanner';
import { PauseBanner } from '@/component/home/PauseBanner';
import { BookingNotice } from '@/component/jobs/BookingNotice';
import { useOwnRide, useRunningRide } from '@/component/jobs/queries';
import { useBooking, useLateBooking } from '@/component/jobs/useBooking';
import { MapView, RouteLine } from '@/component/map';
import { PaymentChip } from '@/component/payments/PaymentChip';
import { useCreditKurus } from '@/component/payments/queries';
import { usePaymentChoice } from '@/component/payments/usePaymentChoice';
import type { Attempt } from '@/services/attempts';
import { errorMessage } from '@/services/errors';
import type { ScreenProps } from '@/services/navigation';
import { useOnline } from '@/services/network';
import type { ApiQuery } from '@/services/queries';
import { useMe } from '@/store/store';
import { formatDuration, formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { EndMarker, EndRows } from './EndRows';
import { endNames, type EndName } from './ends';
import { FareCard, HowFaresWork } from './Fare';
import { refreshRideRequest, requestRide, useRideEstimate } from './queries';
import { RunningRide } from './RunningRide';
import { forgetRideDraft, useRideEnds } from './useRideEnds';

/** Trying again does not help with a place off the map, or two that no road joins. */
function NoEstimate({ estimate: { error, refetch } }: { estimate: ApiQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = error.status !== 422 && <LinkButton label={t('common.retry')} onPress={refetch} />;
  return <Banner tone="danger" icon="alert-circle" title={errorMessage(error)} trailing={retry} />;
}

export default function RideRequestScreen({ route, navigation }: ScreenProps<'RideRequest'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { pickup, destination, choose } = useRideEnds(route.params);
  const picking = endNames.find((name) => name === route.params?.pick);
  const setPicking = (pick: EndName | undefined): void => navigation.setParams({ pick });
  const earlier = useOwnRide(route.params?.again).data;
  const [chosenId, chooseMethod] = useState<string>();
  const payment = usePaymentChoice([chosenId ?? earlier?.paymentMethodId ?? null, chooseMethod]);
  const online = useOnline();

  const ends = pickup &&
    destination && { pickupLat: pickup.lat, pickupLng: pickup.lng, dropLat: destination.lat, dropLng: destination.lng };
  const estimate = useRideEstimate(ends);
  const creditKurus = Math.min(useCreditKurus(), estimate.data?.fareKurus ?? 0);
  const trip = estimate.data && { ...estimate.data, creditKurus };
  const names = { pickupText: pickup?.text, dropText: destination?.text };
  const body = ends &&
    trip &&
    payment.method && { ...ends, ...names, fareKurus: trip.fareKurus, creditKurus, paymentMethodId: payment.method.id };
  const [attempt, keep] = useState<Attempt | null>(null);
  const track = (id: string): void => {
    keep(null);
    void forgetRideDraft(me.id);
    if (navigation.isFocused()) navigation.replace('RideTracking', { id });
  };
  const booking = useBooking({
    kind: 'ride',
    body: body ?? null,
    attempt,
    keep,
    send: requestRide,
    onBooked: track,
    onRefused: refreshRideRequest,
  });
  useLateBooking('ride', attempt, track);
  const underWay = useRunningRide() !== undefined && !booking.locked;
  // Nobody should request a ride with its fare scrolled out of sight.
  const fareInFooter = useCramped() && trip !== undefined;
  const known = [pickup, destination].filter((end) => end !== undefined);

  return (
    <MapScreen
      title={t('rides.title')}
      map={
        <MapView camera={{ fit: [...known, ...(trip?.points ?? [])] }} cameraKey={JSON.stringify(ends)}>
          {trip && <RouteLine points={trip.points} />}
          {pickup && <EndMarker name="pickup" at={pickup} />}
          {destination && (
            <EndMarker name="destination" at={destination} label={trip && formatDuration(trip.durationS)} />
          )}
        </MapView>
      }
      footer={
        <>
          <BookingNotice booking={booking} />
          {!underWay && <ErrorLine error={booking.error} className="justify-center" />}
          <Lockable locked={booking.locked} className="flex-row flex-wrap items-center justify-between gap-x-2">
            <PaymentChip choice={payment} />
            {fareInFooter ? (
              <Text variant="heading">{formatMoney(trip.fareKurus - creditKurus)}</Text>
            ) : (
              <HowFaresWork />
            )}
          </Lockable>
          <Button
            label={t('rides.request')}
            busy={booking.locked}
            disabled={!online || !body || underWay}
            onPress={booking.book}
          />
        </>
      }
    >
      {underWay && <RunningRide />}
      <PauseBanner />
      {!pickup && <LocationBanner onSearch={() => setPicking('pickup')} />}
      {!trip && <NoEstimate estimate={estimate} />}
      <Lockable locked={booking.locked}>
        <EndRows pickup={pickup} destination={destination} onPress={setPicking} />
      </Lockable>
      {trip && <FareCard trip={trip} caption={t('rides.estimate')} />}
      {!trip && ends && !estimate.error && <Skeleton rows={1} height={66} />}
      <Footnote text={t('rides.freeToCancel')} />
      {fareInFooter && <HowFaresWork />}
      {picking && (
        <PlacePicker
          title={t(`rides.${picking}`)}
          near={(picking === 'destination' ? destination : undefined) ?? pickup}
          onPick={(place) => {
            choose(picking, place);
            navigation.setParams({ pick: undefined, draft: 'yes' });
          }}
          onClose={() => setPicking(undefined)}
        />
      )}
    </MapScreen>
  );
}
