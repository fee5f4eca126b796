import type { Point } from '@moto/contract/common';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';
import { colors, Text } from '@/component/common';
import { OnPictureShown } from '@/component/common/pictureShown';
import { framing } from './framing';
import type { AreaCircleProps, Camera, CanvasProps, PinProps, RouteLineProps } from './types';

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const quietStyle = [
  { elementType: 'geometry', stylers: [{ color: colors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors['map-label'] }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.white }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.sea }] },
];

// Not `fitToCoordinates`, which has no closest zoom, and leaves Android no room at all when a tall sheet squeezes the map.
function nativeCamera(camera: Camera, room: { width: number; height: number }): NativeCamera {
  const { centre, zoom } = framing(camera, room);
  // Google's tiles are half the size of MapLibre's, so the same view is one level higher.
  return { center: latLng(centre), zoom: zoom + 1, heading: 0, pitch: 0 };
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
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const room = { width, height: height - insets.top - insets.bottom };

  const show = useEffectEvent(() => camera && map.current?.animateCamera(nativeCamera(camera, room)));
  const view = JSON.stringify(camera);
  useEffect(() => {
    if (ready) show();
  }, [ready, view, cameraKey, room.width, room.height]);

  return (
    <>
      <NativeMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={quietStyle}
        initialCamera={nativeCamera(initialCamera, room)}
        // Android crashes on padding that is set before the map is ready.
        mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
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
      {/* The map is Google's, but the routes and addresses on it are not. */}
      <View pointerEvents="none" className="absolute right-16" style={{ bottom: insets.bottom + 2 }}>
        <Text variant="tiny" color="body" maxFontSizeMultiplier={1}>
          © OpenStreetMap
        </Text>
      </View>
    </>
  );
}

export function Pin({ at, layer, label, labelAbove, onPress, children }: PinProps): ReactNode {
  const marker = useRef<MapMarker>(null);
  // Android draws a marker as a bitmap, and again only when its size changes. Left alone, "6 min" would never become
  // "5 min", and a picture that loads late would stay blank.
  const redraw = useCallback(() => {
    if (Platform.OS === 'android') marker.current?.redraw();
  }, []);
  useEffect(redraw, [redraw, label, labelAbove]);
  return (
    <Marker ref={marker} coordinate={latLng(at)} anchor={{ x: 0.5, y: 0.5 }} zIndex={layer} onPress={onPress}>
      {/* The bitmap takes the size of the first native view, so this one must not be optimised away. */}
      <View collapsable={false}>
        <OnPictureShown value={redraw}>{children}</OnPictureShown>
      </View>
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
