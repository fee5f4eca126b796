import type { MapOptions } from 'maplibre-gl';
import { useDeferredValue, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/component/common';
import { framing } from './framing';
import { useMapInfo } from './queries';
import type { Camera, CanvasProps } from './types';
import { LiveMap, lngLat, useMapLibre, type Loaded } from './web/maplibre';
import { styleFor } from './web/style';

export { AreaCircle, Pin, RouteLine } from './web/shapes';

function show({ map }: Loaded, camera: Camera, animate: boolean): void {
  const { top = 0, bottom = 0 } = map.getPadding();
  const { clientWidth, clientHeight } = map.getContainer();
  const { centre, zoom } = framing(camera, { width: clientWidth, height: clientHeight - top - bottom });
  map.easeTo({ center: lngLat(centre), zoom, animate });
}

const flatMap = {
  dragRotate: false,
  touchPitch: false,
  attributionControl: false,
  trackResize: false,
  minZoom: 9,
  maxZoom: 19,
} satisfies Partial<MapOptions>;

/** Undefined in a browser without WebGL, where the rest of the screen must still work. */
function openMap(library: Loaded['library'], options: MapOptions): Loaded | undefined {
  try {
    const map = new library.Map({ ...flatMap, ...options });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return { map, library };
  } catch {
    return undefined;
  }
}

/** A covered screen has no size. MapLibre's own tracking would redraw the map for that, in the frame that answers a tap. */
function followSize({ map }: Loaded): ResizeObserver {
  const sizes = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = map.getContainer();
    const { style } = map.getCanvas();
    const changed = style.width !== `${clientWidth}px` || style.height !== `${clientHeight}px`;
    if (clientWidth > 0 && changed) map.resize().redraw();
  });
  sizes.observe(map.getContainer());
  return sizes;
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
  const { t } = useTranslation();
  const info = useMapInfo();
  // Opening WebGL is slow, so the rest of the screen is painted first.
  const library = useDeferredValue(useMapLibre(), null);
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<Loaded>();

  const grabbed = useEffectEvent(onGrab);
  const moved = useEffectEvent(onMoved);
  const follow = useEffectEvent((target: Loaded, animate: boolean) => camera && show(target, camera, animate));
  const open = useEffectEvent((options: MapOptions): Loaded | undefined => {
    if (!library) return undefined;
    const opened = openMap(library, { ...options, interactive, locale: { 'Map.Title': t('common.map') } });
    opened?.map.setPadding({ ...insets, left: 0, right: 0 });
    if (opened) show(opened, initialCamera, false);
    return opened;
  });

  const seaName = t('common.sea');
  useEffect(() => {
    if (!info || !library || !container.current) return;
    const opened = open({ container: container.current, style: styleFor(info, seaName) });
    if (!opened) return;
    const { map } = opened;
    const sizes = followSize(opened);
    let byUser = false;
    map.on('movestart', ({ originalEvent }) => {
      if (!originalEvent) return;
      byUser = true;
      grabbed();
    });
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter();
      if (byUser) moved({ lat, lng });
      byUser = false;
    });
    map.on('resize', () => follow(opened, false));
    // A tile that fails to load leaves a gap and is asked for again. Unheard, it would also be logged.
    map.on('error', () => undefined);
    map.once('style.load', () => setLoaded(opened));
    return () => {
      setLoaded(undefined);
      sizes.disconnect();
      map.remove();
    };
  }, [info, library, seaName]);

  useEffect(() => {
    loaded?.map.setPadding({ top: insets.top, bottom: insets.bottom, left: 0, right: 0 });
  }, [loaded, insets.top, insets.bottom]);

  const view = JSON.stringify(camera);
  useEffect(() => {
    if (loaded) follow(loaded, true);
  }, [loaded, view, cameraKey, insets.top]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {loaded && <LiveMap value={loaded}>{children}</LiveMap>}
      <View className="absolute left-2 rounded-md bg-white/80 px-1.5 py-0.5" style={{ bottom: insets.bottom + 4 }}>
        <Text variant="tiny" color="body" maxFontSizeMultiplier={1}>
          {info?.tiles ? (
            <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">
              © OpenStreetMap
            </a>
          ) : (
            t('common.sketchMap')
          )}
        </Text>
      </View>
    </>
  );
}
