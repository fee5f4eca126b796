import type { Tariff } from './tariff';

/** What applies until a manager changes it. Rides from before there was a tariff were sold at these rates. */
export const defaultTariff: Tariff = {
  serviceName: 'Moto',

  deliveryFeeKurus: 1500,
  freeDeliveryFromKurus: 25_000,
  minimumOrderKurus: 5000,
  commissionPercent: 0,
  courierPayKurus: 1500,
  courierPerKmKurus: 0,

  fareBaseKurus: 2500,
  farePerKmKurus: 900,
  farePerMinuteKurus: 100,
  minimumFareKurus: 4500,
  fareSharePercent: 0,

  firstCashOrderKurus: 150_000,
  largestCashOrderKurus: 500_000,
  driverCashCeilingKurus: 1_000_000,
  cardAtDoor: false,
};
