import type { CustomerStanding, Sanction, StandingChange } from '@moto/contract/sanctions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Chip, LinkButton } from '@/component/common';
import { showError } from '@/services/toast';
import { formatDate } from '@/utils/format';
import { ReasonSheet } from '../ReasonSheet';

interface Props {
  standing: CustomerStanding;
  onChange: (change: StandingChange) => Promise<unknown>;
}

export function sanctionLine({ reason, imposedAt }: Sanction): string {
  return `${formatDate(imposedAt)} · ${reason}`;
}

/** What a customer is barred from and why, each with the way to lift it. */
export function StandingBanners({ standing: { cashBarred, sanctions }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const cashBar = sanctions.find(({ kind }) => kind === 'cash');
  const suspension = sanctions.find(({ kind }) => kind === 'ordering');
  const lift = (change: 'allow_cash' | 'lift'): Promise<unknown> => onChange({ change, reason: '' }).catch(showError);
  return (
    <>
      {suspension && (
        <Banner
          tone="danger"
          icon="ban"
          title={t('agent.standing.suspended')}
          body={sanctionLine(suspension)}
          trailing={<LinkButton label={t('agent.standing.lift')} onPress={() => lift('lift')} />}
        />
      )}
      {cashBarred && (
        <Banner
          icon="cash-outline"
          title={t('agent.cashBarred')}
          body={cashBar ? sanctionLine(cashBar) : t('agent.standing.unpaid')}
          trailing={<LinkButton label={t('agent.allowCash')} onPress={() => lift('allow_cash')} />}
        />
      )}
    </>
  );
}

/** The sanctions that a customer can still be given. */
export function SanctionButtons({ standing: { cashBarred, sanctions }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [change, setChange] = useState<'bar_cash' | 'suspend'>();
  const suspended = sanctions.some(({ kind }) => kind === 'ordering');
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {!cashBarred && (
        <Chip icon="cash-outline" label={t('agent.standing.bar_cash.label')} onPress={() => setChange('bar_cash')} />
      )}
      {!suspended && <Chip icon="ban" label={t('agent.standing.suspend.label')} onPress={() => setChange('suspend')} />}
      {change && (
        <ReasonSheet
          title={t(`agent.standing.${change}.title`)}
          effect={t(`agent.standing.${change}.effect`)}
          confirmLabel={t(`agent.standing.${change}.label`)}
          onConfirm={(reason) => onChange({ change, reason })}
          onClose={() => setChange(undefined)}
        />
      )}
    </View>
  );
}
