import type { DeletionEffects } from '@moto/contract/privacy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ErrorLine, QueryView, Sheet, Text } from '@/component/common';
import { endSession } from '@/services/session';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { useDeleteAccount, useDeletionEffects } from './queries';

function Effects({ effects }: { effects: DeletionEffects }): ReactNode {
  const { t } = useTranslation();
  const { cashToSettleKurus, forfeitedKurus, restaurantsSwitchedOff, sealsIdentity, keepsSafetyReport } = effects;
  return (
    <>
      {cashToSettleKurus > 0 && (
        <Banner
          tone="danger"
          icon="cash-outline"
          title={t('privacy.erase.settleFirst', { amount: formatMoney(cashToSettleKurus) })}
        />
      )}
      {forfeitedKurus > 0 && (
        <Banner
          icon="wallet-outline"
          title={t('privacy.erase.forfeit', { amount: formatMoney(forfeitedKurus) })}
          body={t('privacy.erase.forfeitBody')}
        />
      )}
      {restaurantsSwitchedOff.length > 0 && (
        <Banner
          icon="restaurant-outline"
          title={t('privacy.erase.restaurant', { name: restaurantsSwitchedOff.join(', ') })}
          body={t('privacy.erase.restaurantBody')}
        />
      )}
      <Card className="gap-1.5">
        <Text variant="strong">{t('privacy.erase.goes')}</Text>
        <Text variant="small">{t('privacy.erase.body')}</Text>
      </Card>
      <Card className="gap-1.5">
        <Text variant="strong">{t('privacy.erase.stays')}</Text>
        <Text variant="small">{t('privacy.erase.receipts')}</Text>
        {sealsIdentity && <Text variant="small">{t('privacy.erase.seal')}</Text>}
        {keepsSafetyReport && <Text variant="small">{t('privacy.erase.safetyReport')}</Text>}
        <Text variant="small">{t('privacy.erase.standing')}</Text>
      </Card>
    </>
  );
}

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const effects = useDeletionEffects();
  const erasing = useDeleteAccount({
    inlineError: true,
    onSuccess: async () => {
      await endSession();
      showToast({ title: t('privacy.erase.done'), tone: 'success' });
    },
  });
  return (
    <Sheet
      title={t('privacy.erase.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorLine error={erasing.error} />
          <Button
            variant="danger"
            label={t('privacy.erase.confirm')}
            disabled={effects.data?.cashToSettleKurus !== 0}
            busy={erasing.isPending}
            onPress={() => erasing.mutate({})}
          />
        </>
      }
    >
      <QueryView query={effects}>{(data) => <Effects effects={data} />}</QueryView>
    </Sheet>
  );
}
