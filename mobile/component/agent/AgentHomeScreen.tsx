import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnDutySwitch } from '@/component/calls/OnDutySwitch';
import { Art, Banner, Card, CountBadge, ErrorLine, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { useGreeting } from '@/component/home/useGreeting';
import { goToWorkspace } from '@/services/navigation';
import { useMe } from '@/store/store';
import { useNarrow } from '@/utils/useNarrow';
import { PauseNotice } from './city/PauseControls';
import { DeskScreen } from './DeskScreen';
import { LegalNotice } from './privacy/LegalNotice';
import { useDeskCounts } from './queries';
import { queues, toolsFor } from './sections';

function Queues(): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const counts = useDeskCounts();
  return (
    <>
      {queues.map(({ screen, art, count }) => {
        const waiting = counts.data?.[count] ?? 0;
        return (
          <Card key={screen} tone={waiting > 0 ? 'live' : 'quiet'} onPress={() => goToWorkspace(screen)}>
            <View className="flex-row items-center gap-3">
              {!narrow && <Art name={art} size={48} />}
              <View className="flex-1">
                <Text variant="strong" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
                  {t(`agent.section.${screen}`)}
                </Text>
                <Text variant="small">{t(`agent.holds.${count}`)}</Text>
              </View>
              {waiting > 0 && <CountBadge count={waiting} size={32} />}
            </View>
          </Card>
        );
      })}
      <ErrorLine error={counts.error} />
    </>
  );
}

export default function AgentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { manager } = useMe();
  return (
    <DeskScreen title={useGreeting()} left="menu">
      <Card tone="night">
        <OnDutySwitch dark />
      </Card>
      <PauseNotice />
      <Queues />
      {manager && <LegalNotice />}
      <View className="flex-row flex-wrap gap-3">
        {toolsFor(manager).map(({ screen, art }) => (
          <Card key={screen} onPress={() => goToWorkspace(screen)} className="grow basis-2/5 items-center gap-1.5">
            <Art name={art} size={56} />
            <Text variant="strong" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="text-center">
              {t(`agent.section.${screen}`)}
            </Text>
          </Card>
        ))}
      </View>
      <Banner icon="lock-closed" title={t('agent.noNumbers')} body={t('agent.allRecorded')} />
    </DeskScreen>
  );
}
