import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnDutySwitch } from '@/component/calls/OnDutySwitch';
import { Art, Banner, Card, CountBadge, Text } from '@/component/common';
import { useGreeting } from '@/component/home/useGreeting';
import { goToDesk } from '@/services/navigation';
import { useWide } from '@/utils/useWide';
import { DeskScreen } from './DeskScreen';
import { sections, useDeskCounts } from './sections';

export default function AgentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const counts = useDeskCounts();
  return (
    <DeskScreen title={useGreeting()} left="menu">
      <Card tone="night">
        <OnDutySwitch dark />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        {sections.map(({ screen, art, count }) => {
          const waiting = (count && counts?.[count]) ?? 0;
          const wideBasis = count ? 'basis-1/4' : 'basis-1/5';
          return (
            <Card
              key={screen}
              tone={waiting > 0 ? 'live' : 'quiet'}
              onPress={() => goToDesk(screen)}
              className={`min-h-36 grow items-center justify-center gap-2 ${wide ? wideBasis : 'basis-2/5'}`}
            >
              <Art name={art} size={72} />
              <Text variant="strong" maxFontSizeMultiplier={1.5} className="text-center">
                {t(`agent.section.${screen}`)}
              </Text>
              <View className="absolute right-3 top-3">{waiting > 0 && <CountBadge count={waiting} size={28} />}</View>
            </Card>
          );
        })}
      </View>
      <Banner icon="lock-closed" title={t('agent.noNumbers')} body={t('agent.allRecorded')} />
    </DeskScreen>
  );
}
