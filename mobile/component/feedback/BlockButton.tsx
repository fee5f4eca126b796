import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, LinkButton } from '@/component/common';
import { showToast } from '@/services/toast';
import { useBlockDriver, useBlocks } from './queries';

/** Blocks a completed job's driver, whether or not the job has been rated. */
export function BlockButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocks().data?.items;
  const blocking = useBlockDriver({
    onSuccess: () => showToast({ title: t('feedback.blocks.added'), tone: 'success' }),
  });
  if (!blocks || blocks.some(({ id }) => id === jobId)) return null;
  const block = async (): Promise<void> => {
    const question = { title: t('feedback.block'), body: t('feedback.blocks.addBody') };
    if (await confirm({ ...question, confirmLabel: t('feedback.blocks.add') }))
      blocking.mutate({ params: { id: jobId } });
  };
  return <LinkButton icon="ban-outline" label={t('feedback.block')} disabled={blocking.isPending} onPress={block} />;
}
