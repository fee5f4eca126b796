export { AreaCircle, RouteLine } from './Canvas';
export * from './DeviceMarker';
export * from './DriverMarker';
export type { FollowedDriver } from './followDriver';
export * from './MapView';
export * from './Marker';
export * from './PlannedRoute';
export * from './routeQuery';
export type { Camera } from './types';
