import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Art, colors, Text, type ArtName } from '@/component/common';
import { Circle, Ellipse, Path, Svg } from '@/component/common/Svg';
import { useServiceName } from '@/services/service';

/** The scene is drawn on this grid, and scaled to the room there is. */
const SCENE = { width: 390, height: 310 };
const LARGEST = 1.9;

const skyline = `M-200 310V262h60v-14h50v20h40v-26h50v12h18v-58l2.5-26 2.5 26v44h9a30 30 0 0 1 27-32v-10h2v10a30 30 0 0 1 27 32h8v-44l2.5-26 2.5 26v66h40v-16h70v14h50v-22h38v18h22v-58h-3l15-42 15 42h-3v50h20v-14h25v22h60v-18h50v24h90V310z`;

const treats: { name: ArtName; left: number; top: number; size: number; turn: string }[] = [
  { name: 'hamburger', left: 30, top: 26, size: 62, turn: '-12deg' },
  { name: 'hot-beverage', left: 170, top: 6, size: 50, turn: '6deg' },
  { name: 'pizza', left: 304, top: 34, size: 60, turn: '14deg' },
];

function Scene({ scale }: { scale: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute bottom-0"
      style={{ ...SCENE, transformOrigin: 'bottom', transform: [{ scale }] }}
    >
      <Svg width={790} height={SCENE.height} viewBox="-200 0 790 310" style={{ position: 'absolute', left: -200 }}>
        <Circle cx={195} cy={190} r={150} fill={colors.white} opacity={0.26} />
        <Path d={skyline} fill={colors['brand-deep']} opacity={0.7} />
        <Ellipse cx={195} cy={292} rx={125} ry={8} fill={colors.ink} opacity={0.16} />
      </Svg>
      {treats.map(({ name, size, turn, ...place }) => (
        <Art
          key={name}
          name={name}
          size={size}
          style={{ position: 'absolute', ...place, transform: [{ rotate: turn }] }}
        />
      ))}
      <Art name="scooter" size={250} style={{ position: 'absolute', left: 72, top: 84 }} />
      <View className="absolute left-[122px] top-[106px] h-[62px] w-[76px] overflow-hidden rounded-xl bg-white">
        <View className="h-3.5 bg-night-deep" />
        <Text variant="heading" maxFontSizeMultiplier={1} className="mt-3 text-center">
          {useServiceName()}
        </Text>
      </View>
    </View>
  );
}

export function Hero(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [scale, setScale] = useState(0);
  return (
    <View className="grow items-center" style={{ paddingTop: top + 32 }}>
      <Text variant="display" maxFontSizeMultiplier={1} style={{ fontSize: 56, lineHeight: 62, letterSpacing: -2.5 }}>
        {useServiceName()}
      </Text>
      <Text variant="strong" className="px-5 text-center">
        {t('auth.tagline')}
      </Text>
      <View
        className="mt-3 min-h-24 grow items-center self-stretch overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(layout.width / SCENE.width, layout.height / SCENE.height, LARGEST))
        }
      >
        {scale > 0 && <Scene scale={scale} />}
      </View>
    </View>
  );
}
