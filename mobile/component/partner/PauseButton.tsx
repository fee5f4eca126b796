import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet, Text } from '@/component/common';
import { formatDuration } from '@/utils/format';
import { useWide } from '@/utils/useWide';
import { useOwnRestaurant, usePauseOrders, useResumeOrders } from './queries';

const PAUSE_MINUTES = [15, 30, 60, 120];

function PauseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const pause = usePauseOrders({ onSuccess: onClose });
  return (
    <Sheet title={t('partner.pause.title')} onClose={onClose}>
      <Text color="body">{t('partner.pause.body')}</Text>
      {PAUSE_MINUTES.map((minutes) => (
        <Button
          key={minutes}
          variant="outline"
          label={formatDuration(minutes * 60)}
          busy={pause.isPending && pause.variables.body.minutes === minutes}
          onPress={() => pause.mutate({ body: { minutes } })}
        />
      ))}
    </Sheet>
  );
}

export function PauseButton(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const restaurant = useOwnRestaurant().data;
  const [asking, setAsking] = useState(false);
  const resume = useResumeOrders();
  if (!restaurant?.switchedOn || restaurant.away) return null;

  const paused = restaurant.pausedUntil !== null;
  const control = paused
    ? ({ icon: 'play', label: t('partner.pause.resume'), onPress: () => resume.mutate({}) } as const)
    : ({ icon: 'pause', label: t('partner.pause.title'), onPress: () => setAsking(true) } as const);
  return (
    <>
      {wide ? (
        <Button small variant={paused ? 'primary' : 'outline'} {...control} />
      ) : (
        <IconButton tone={paused ? 'brand' : 'mist'} {...control} />
      )}
      {asking && <PauseSheet onClose={() => setAsking(false)} />}
    </>
  );
}
