import { SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { useSecondsLeft } from '@/services/clock';
import { formatCountdown } from '@/utils/format';
import { Icon, type IconName } from './Icon';
import { withoutAnimation } from './paperTheme';
import { Circle, Svg } from './Svg';
import { Text } from './Text';
import { colors, TIGHT_TEXT_SCALE, type Color } from './theme';

const clamped = (share: number): number => Math.min(1, Math.max(0, share));

const bar = { height: 6, borderRadius: 3 };

/** `share` runs from 0 to 1. Say the figure in words beside it: a screen reader skips the bar. */
export function ProgressBar({ share, className = '' }: { share: number; className?: string }): ReactNode {
  return (
    <View aria-hidden className={`h-1.5 ${className}`}>
      <PaperProgressBar
        progress={clamped(share)}
        color={colors.brand}
        theme={withoutAnimation}
        style={bar}
        fillStyle={bar}
      />
    </View>
  );
}

interface RingProps {
  share: number;
  size?: number;
  color?: Color;
  children?: ReactNode;
}

export function ProgressRing({ share, size = 56, color = 'brand', children }: RingProps): ReactNode {
  const ring = { cx: size / 2, cy: size / 2, r: size / 2 - 3, strokeWidth: 5 };
  const length = 2 * Math.PI * ring.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} fill={colors.white} stroke={colors.hairline} />
          <Circle
            {...ring}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[length * clamped(share), length]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface CountdownProps {
  deadline: string;
  totalMs: number;
  size?: number;
}

/** A ring that empties by the server's clock, and turns red for its last fifth. */
export function Countdown({ deadline, totalMs, size }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  // Our idea of the server's time lags by half a round trip.
  const seconds = Math.min(useSecondsLeft(deadline), Math.ceil(totalMs / SECOND));
  const share = (seconds * SECOND) / totalMs;
  const urgent = share <= 0.2;
  return (
    <View role="timer" aria-label={t('common.timeLeft')}>
      <ProgressRing share={share} size={size} color={urgent ? 'danger' : 'brand'}>
        <Text variant="smallStrong" color={urgent ? 'danger' : 'ink'} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {totalMs <= 60 * SECOND ? t('common.seconds', { seconds }) : formatCountdown(seconds)}
        </Text>
      </ProgressRing>
    </View>
  );
}

interface StepBarProps {
  steps: string[];
  /** The index of the step under way. */
  current: number;
  icon?: IconName;
}

/** The room that the longest name of a step takes, in ordinary text. */
const STEP_NAME_WIDTH = 64;

export function StepBar({ steps, current, icon = 'ellipse' }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < 360;
  // Grown names would run together, so only the step under way is named. A wide screen's sheet is 420 px across.
  const namesFit = fontScale <= 1 || steps.length * STEP_NAME_WIDTH * fontScale <= Math.min(width, 420);
  const now = Math.min(current, steps.length - 1) + 1;
  const said = t('common.step', { step: now, steps: steps.length, name: steps[now - 1] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={said}
      aria-valuemin={1}
      aria-valuemax={steps.length}
      aria-valuenow={now}
      className="gap-1"
    >
      <View className="-mx-2 flex-row">
        {steps.map((step, index) => (
          <View key={step} className="flex-1 items-center gap-1">
            <View className="h-8 w-full items-center justify-center">
              {index > 0 && (
                <View className={`absolute left-0 h-[3px] w-1/2 ${index <= current ? 'bg-brand' : 'bg-hairline'}`} />
              )}
              {index < steps.length - 1 && (
                <View className={`absolute right-0 h-[3px] w-1/2 ${index < current ? 'bg-brand' : 'bg-hairline'}`} />
              )}
              {index === current ? (
                <View className="h-8 w-8 items-center justify-center rounded-full border-[3px] border-brand bg-ink">
                  <Icon name={icon} size={15} color="brand" />
                </View>
              ) : (
                <View
                  className={`h-6 w-6 items-center justify-center rounded-full border-2 ${
                    index < current ? 'border-brand bg-brand' : 'border-disabled bg-white'
                  }`}
                >
                  {index < current && <Icon name="checkmark-sharp" size={14} />}
                </View>
              )}
            </View>
            {namesFit && (
              <Text
                variant="tiny"
                color={index === current ? 'ink' : 'body'}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={narrow && { fontSize: 9.5 }}
                className={`-mx-1 text-center ${index === current ? 'font-bold' : ''}`}
              >
                {step}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!namesFit && (
        <Text variant="captionStrong" className="text-center">
          {said.replace('\n', ' ')}
        </Text>
      )}
    </View>
  );
}
