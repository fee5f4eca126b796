import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet } from '@/component/common';
import { showToast } from '@/services/toast';
import { useMe } from '@/store/store';
import { formatDateTime } from '@/utils/format';
import { useStopNumberMove } from './queries';

export function NumberMoveBanner(): ReactNode {
  const { t } = useTranslation();
  const { numberMovesAt } = useMe();
  const stopping = useStopNumberMove({
    onSuccess: () => showToast({ title: t('account.move.stopped'), tone: 'success' }),
  });
  if (!numberMovesAt) return null;
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('account.move.waiting', { time: formatDateTime(numberMovesAt) })}
        body={t('account.move.notYou')}
      />
      <Button label={t('account.move.stop')} busy={stopping.isPending} onPress={() => stopping.mutate({})} />
    </>
  );
}

/** The day's wait protects an account only if its owner hears of the move, so this opens over any screen. */
export default function NumberMoveWarning(): ReactNode {
  const { t } = useTranslation();
  const { numberMovesAt } = useMe();
  const [dismissed, setDismissed] = useState<string>();
  if (!numberMovesAt || dismissed === numberMovesAt) return null;
  return (
    <Sheet title={t('account.move.warning')} onClose={() => setDismissed(numberMovesAt)}>
      <NumberMoveBanner />
    </Sheet>
  );
}
