import type { DeskJob } from '@moto/contract/desk';
import type { StandingChange } from '@moto/contract/sanctions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '@/component/common';
import { SanctionButtons, StandingBanners } from '../accounts/Standing';
import { useChangeCustomerStanding } from '../queries';

export function CustomerPanel({ job: { id, customer, customerName } }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const standing = useChangeCustomerStanding({ inlineError: true });
  const change = (body: StandingChange): Promise<unknown> => standing.mutateAsync({ params: { id }, body });
  if (!customer) return null;
  return (
    <Card className="gap-1.5">
      <ListRow
        leading={<Avatar name={customerName} />}
        label={t('agent.role.customer')}
        title={customerName ?? t('agent.noName')}
      />
      <StandingBanners standing={customer} onChange={change} />
      <SanctionButtons standing={customer} onChange={change} />
    </Card>
  );
}
