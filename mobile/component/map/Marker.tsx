import type { Point } from '@moto/contract/common';
import { between } from '@moto/contract/geometry';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { floating, IconDisc, PINNED_TEXT_SCALE, Text, type DiscTone, type IconName } from '@/component/common';
import { Pin } from './Canvas';
import { glide } from './glide';
import type { PinProps } from './types';

function useGlide({ lat, lng }: Point, durationMs: number): Point {
  const [shown, setShown] = useState({ lat, lng });
  const last = useRef(shown);
  useEffect(() => {
    const from = last.current;
    if (from.lat === lat && from.lng === lng) return;
    return glide(durationMs, (share) => {
      last.current = between(from, { lat, lng }, share);
      setShown(last.current);
    });
  }, [lat, lng, durationMs]);
  return shown;
}

export function MapLabel({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-full bg-ink px-3 py-1.5" style={floating}>
      <Text variant="captionStrong" color="white" numberOfLines={1} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

interface MarkerProps extends PinProps {
  /** For a screen reader. */
  name?: string;
  /** Moves to a new `at` over this long, in a straight line. */
  glideMs?: number;
}

/** Any view, centred on a point. */
export function Marker({ at, layer, label, labelAbove, onPress, name, glideMs = 0, children }: MarkerProps): ReactNode {
  const shown = useGlide(at, glideMs);
  return (
    <Pin at={glideMs ? shown : at} layer={layer} label={label} labelAbove={labelAbove} onPress={onPress}>
      {/* Android clips a marker to its box, so the label is inside it and a spacer keeps the marker centred. */}
      <View
        role={name ? 'img' : undefined}
        aria-label={name}
        className={`items-center p-1.5 ${labelAbove ? 'flex-col-reverse' : ''}`}
      >
        {label && <View className="h-8" />}
        {children}
        {label && (
          <View className={`h-8 ${labelAbove ? 'justify-start' : 'justify-end'}`}>
            <MapLabel text={label} />
          </View>
        )}
      </View>
    </Pin>
  );
}

/** An icon in a ringed disc. `halo` is for whoever is moving. */
export function MarkerDisc({
  icon,
  tone = 'dark',
  halo,
}: {
  icon: IconName;
  tone?: DiscTone;
  halo?: boolean;
}): ReactNode {
  return (
    <View className={`rounded-full ${halo ? 'bg-brand/30 p-2.5' : ''}`}>
      <View className="rounded-full bg-white p-[3px]" style={floating}>
        <IconDisc icon={icon} tone={tone} size={halo ? 40 : 32} />
      </View>
    </View>
  );
}
