import type { Point } from '@moto/contract/common';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
} from 'react-native-maps';
import { colors } from '@/component/common';
import {
  DEFAULT_ZOOM,
  FIT_MARGIN,
  type AreaCircleProps,
  type Camera,
  type CanvasProps,
  type PinProps,
  type RouteLineProps,
} from './types';

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const quietStyle = [
  { elementType: 'geometry', stylers: [{ color: colors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors['map-label'] }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.white }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.sea }] },
];

function nativeCamera(camera: Camera): NativeCamera {
  const { centre, zoom = DEFAULT_ZOOM } = 'fit' in camera ? { centre: camera.fit[0] } : camera;
  // Google's tiles are half the size of MapLibre's, so the same view is one level higher.
  return { center: latLng(centre ?? { lat: 0, lng: 0 }), zoom: zoom + 1, heading: 0, pitch: 0 };
}

export function Canvas({
  initialCamera,
  camera,
  cameraKey,
  insets,
  interactive,
  onGrab,
  onMoved,
  children,
}: CanvasProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);

  const show = useEffectEvent(() => {
    if (!camera) return;
    if ('fit' in camera && camera.fit.length > 1) {
      const edgePadding = { top: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN, right: FIT_MARGIN };
      map.current?.fitToCoordinates(camera.fit.map(latLng), { edgePadding });
    } else {
      map.current?.animateCamera(nativeCamera(camera));
    }
  });
  const view = JSON.stringify(camera);
  useEffect(() => {
    if (ready) show();
  }, [ready, view, cameraKey]);

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={quietStyle}
      initialCamera={nativeCamera(initialCamera)}
      // Android crashes on padding that is set before the map is ready.
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onGrab}
      onRegionChangeComplete={(_, { isGesture }) => {
        if (!isGesture) return;
        onGrab();
        // The region's middle ignores the padding; the camera's does not.
        void map.current?.getCamera().then(({ center }) => onMoved({ lat: center.latitude, lng: center.longitude }));
      }}
    >
      {children}
    </NativeMap>
  );
}

export function Pin({ at, layer, children }: PinProps): ReactNode {
  return (
    <Marker coordinate={latLng(at)} anchor={{ x: 0.5, y: 0.5 }} zIndex={layer}>
      {children}
    </Marker>
  );
}

export function RouteLine({ points, dotted }: RouteLineProps): ReactNode {
  return (
    <Polyline
      coordinates={points.map(latLng)}
      strokeColor={dotted ? colors.line : colors.ink}
      strokeWidth={dotted ? 3 : 5}
      lineDashPattern={dotted ? [2, 8] : undefined}
    />
  );
}

export function AreaCircle({ centre, radiusM, tone = 'brand' }: AreaCircleProps): ReactNode {
  return <Circle center={latLng(centre)} radius={radiusM} strokeColor={colors[tone]} fillColor={`${colors[tone]}2B`} />;
}
