import type { Point } from '@moto/contract/common';
import type { CustomerRide } from '@moto/contract/rides';

export interface RideEnd extends Point {
  /** Empty while the map has not named the device's position. */
  text: string;
}

export const endNames = ['pickup', 'destination'] as const;
export type EndName = (typeof endNames)[number];

export function endsOf(ride: CustomerRide): Record<EndName, RideEnd> {
  return {
    pickup: { lat: ride.pickupLat, lng: ride.pickupLng, text: ride.pickupText },
    destination: { lat: ride.dropLat, lng: ride.dropLng, text: ride.dropText },
  };
}

export const nextEndOf = (ride: CustomerRide): RideEnd =>
  endsOf(ride)[ride.status === 'on_trip' ? 'destination' : 'pickup'];
