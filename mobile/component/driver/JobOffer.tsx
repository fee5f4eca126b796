import type { Offer } from '@moto/contract/driving';
import { policy, SECOND } from '@moto/contract/policy';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Button, colors, Footnote } from '@/component/common';
import { Overlay } from '@/component/common/Overlay';
import { useAlarm } from '@/services/alarm';
import { useSecondsLeft } from '@/services/clock';
import { useCramped } from '@/utils/useCramped';
import { OfferDetails } from './OfferDetails';
import { Swipeable } from './Swipeable';
import { useOfferAnswer } from './useOfferAnswer';

const styles = StyleSheet.create({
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
