import type { Offer } from '@moto/contract/driving';
import { policy, SECOND } from '@moto/contract/policy';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { Button, colors, Footnote } from '@/component/common';
import { Overlay } from '@/component/common/Overlay';
import { useAlarm } from '@/services/alarm';
import { useSecondsLeft } from '@/services/clock';
import { useCramped } from '@/utils/useCramped';
import { OfferDetails } from './OfferDetails';
import { useOfferAnswer, type Answer } from './useOfferAnswer';

const SWIPE_PX = 120;

const styles = StyleSheet.create({
  root: { width: '100%', maxWidth: 420, maxHeight: '92%' },
  card: { flexShrink: 1 },
  bar: { height: 10, backgroundColor: colors.brand, transformOrigin: 'left' },
});

/** Eases from second to second, so that with reduced motion it still steps down. */
function DrainingBar({ seconds }: { seconds: number }): ReactNode {
  const share = useSharedValue((seconds * SECOND) / policy.matching.offerMs);
  useEffect(() => {
    const next = Math.max(0, ((seconds - 1) * SECOND) / policy.matching.offerMs);
    share.set(withTiming(next, { duration: SECOND, easing: Easing.linear }));
  }, [share, seconds]);
  const drained = useAnimatedStyle(() => ({ transform: [{ scaleX: share.get() }] }));
  return (
    <View className="bg-brand-soft">
      <Animated.View style={[styles.bar, drained]} />
    </View>
  );
}

function Swipeable({ onAnswer, children }: { onAnswer: (answer: Answer) => void; children: ReactNode }): ReactNode {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-30, 30])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_PX) onAnswer(translationX > 0 ? 'accept' : 'decline');
      offset.set(withSpring(0));
    });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 40}deg` }],
  }));
  return (
    // Android needs a gesture root inside each modal.
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.card, dragged]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** Twenty seconds to answer, by button or by swiping the card. */
export function JobOffer({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(offer.expiresAt);
  const [answer, giveAnswer] = useOfferAnswer(offer);
  const asking = seconds > 0 && !answer;
  const cramped = useCramped();
  useAlarm(asking);
  if (!asking && answer !== 'accept') return null;

  return (
    <Overlay urgent name={t('driver.offer.title')} className="justify-center p-4">
      <Swipeable onAnswer={giveAnswer}>
        <View className="shrink overflow-hidden rounded-sheet bg-white">
          <ScrollView contentContainerClassName="gap-3.5 px-4 pt-4">
            <OfferDetails offer={offer} />
          </ScrollView>
          <View className="gap-2 p-4 pb-3">
            <View className="flex-row flex-wrap gap-2.5">
              <Button
                label={t('driver.offer.decline')}
                variant="secondary"
                disabled={!asking}
                onPress={() => giveAnswer('decline')}
                className="grow"
              />
              <Button
                label={t('driver.offer.accept')}
                busy={!asking}
                onPress={() => giveAnswer('accept')}
                className="grow-[3]"
              />
            </View>
            {!cramped && <Footnote text={t('driver.offer.swipe')} />}
          </View>
          <DrainingBar seconds={seconds} />
        </View>
      </Swipeable>
    </Overlay>
  );
}
