import type { Point } from '@moto/contract/common';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MapInsets } from '@/component/common';
import { Canvas } from './Canvas';
import { useMapInfo } from './queries';
import type { Camera } from './types';

interface Props {
  /** The map follows it until the user moves the map. With none, it shows the town. */
  camera?: Camera | null;
  /** Changing it brings the map back to `camera`, even after the user has moved it. */
  cameraKey?: string | number;
  /** False for a picture of a map: no gestures and no button. */
  interactive?: boolean;
  /** The user moved the map, and this is now in the middle. */
  onMoved?: (centre: Point) => void;
  /** The "centre the map" button was tapped. */
  onRecentre?: () => void;
  /** Stands on the middle of the map while the map moves under it: a `CentrePin`. */
  centrePin?: ReactNode;
  /** `Marker`, `RouteLine` and `AreaCircle`. */
  children?: ReactNode;
}

/** Fills its parent. */
export function MapView({
  camera,
  cameraKey = '',
  interactive = true,
  onMoved,
  onRecentre,
  centrePin,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = use(MapInsets);
  const town = useMapInfo()?.centre;
  const [recentred, setRecentred] = useState(0);
  const [grabbedAt, setGrabbedAt] = useState<string>();
  const key = `${cameraKey}:${recentred}`;
  const wanted = camera && !('fit' in camera && camera.fit.length === 0) ? camera : town && { centre: town, zoom: 12 };
  // A fitted map is centred until it is moved, and the button would hide a marker in its corner.
  const fitted = camera && 'fit' in camera && grabbedAt !== key;
  const recentre = (): void => {
    setRecentred(recentred + 1);
    onRecentre?.();
  };
  return (
    <View role="region" aria-label={t('common.map')} className="flex-1 overflow-hidden bg-land">
      {wanted && (
        <Canvas
          initialCamera={wanted}
          camera={grabbedAt === key ? null : wanted}
          cameraKey={key}
          insets={insets}
          interactive={interactive}
          onGrab={() => setGrabbedAt(key)}
          onMoved={(centre) => onMoved?.(centre)}
        >
          {children}
        </Canvas>
      )}
      {centrePin && (
        <View pointerEvents="none" className="absolute inset-x-0 items-center justify-center" style={insets}>
          {centrePin}
        </View>
      )}
      {interactive && !fitted && (
        <View className="absolute right-4" style={{ bottom: insets.bottom + 12 }}>
          <IconButton icon="locate" tone="white" label={t('common.recentre')} onPress={recentre} />
        </View>
      )}
    </View>
  );
}
