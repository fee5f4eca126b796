import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/component/common';
import { PauseBanner } from '@/component/home/PauseBanner';
import { usePause } from '@/component/home/queries';
import { useMe } from '@/store/store';
import { ReasonSheet } from '../ReasonSheet';
import { usePauseService, useResumeService } from './queries';

/** Every agent sees the pause, and a manager can end it. */
export function PauseNotice(): ReactNode {
  const { t } = useTranslation();
  const { manager } = useMe();
  const resume = useResumeService();
  const label = t('agent.city.resume');
  const ask = async (): Promise<void> => {
    if (await confirm({ title: t('agent.city.askResume'), confirmLabel: label })) resume.mutate({});
  };
  return (
    <PauseBanner>
      {manager && <Button small variant="dark" label={label} busy={resume.isPending} onPress={ask} />}
    </PauseBanner>
  );
}

export function PauseButton(): ReactNode {
  const { t } = useTranslation();
  const { manager } = useMe();
  const paused = usePause() !== null;
  const [asking, setAsking] = useState(false);
  const pause = usePauseService({ inlineError: true });
  const label = t('agent.city.pause');
  return (
    <>
      {manager && !paused && (
        <Button small variant="outline" icon="pause" label={label} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ReasonSheet
          title={t('agent.city.askPause')}
          effect={t('agent.city.pauseEffect')}
          confirmLabel={label}
          field={{ label: t('agent.city.message'), hint: t('agent.city.messageHint') }}
          onConfirm={(message) => pause.mutateAsync({ body: { message } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
