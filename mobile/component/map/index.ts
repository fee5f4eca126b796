import { fetchRoute, usePlannedRoute } from './queries';

export { AreaCircle, RouteLine } from './Canvas';
export * from './CentrePin';
export * from './CoarseTripMap';
export * from './DeviceMarker';
export * from './DriverMarker';
export type { FollowedDriver } from './followDriver';
export * from './MapView';
export * from './Marker';
export type { Camera } from './types';
export * from './useFollowedDriver';
export { fetchRoute, usePlannedRoute } from './queries';
