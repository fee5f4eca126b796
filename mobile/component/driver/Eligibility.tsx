import type { DriverBar } from '@moto/contract/driving';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsToRenew, renewalLine } from '@/component/application/documents';
import { useApplication } from '@/component/application/queries';
import { Banner, Button, Card, StatTile } from '@/component/common';
import { goTo } from '@/services/navigation';

type Props = { barredBy: DriverBar | null };

/** What is wrong with the documents, or soon will be. `checking` is a bar that only an agent can lift now. */
function useRenewal({ barredBy }: Props): { state: 'valid' | 'renew' | 'checking'; line?: string } {
  const application = useApplication().data;
  const due = application ? documentsToRenew(application) : [];
  if (due.length > 0) return { state: 'renew', line: renewalLine(due) };
  if (barredBy !== 'documents') return { state: 'valid' };
  return { state: application ? 'checking' : 'renew' };
}

function Warning({ to, ...banner }: ComponentProps<typeof Banner> & { to: 'Support' | 'Application' }): ReactNode {
  const { t } = useTranslation();
  const label = t(to === 'Support' ? 'driver.barred.contact' : 'driver.barred.open');
  return (
    <Banner icon="alert-circle" {...banner}>
      <Button small variant="dark" label={label} onPress={() => goTo(to)} className="shrink" />
    </Banner>
  );
}

/** Why the driver cannot go online, or soon will not be able to. */
export function EligibilityBanner({ barredBy }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, line } = useRenewal({ barredBy });
  if (!barredBy) return line && <Warning to="Application" title={line} body={t('driver.barred.renewSoon')} />;
  if (state === 'checking') {
    return <Banner icon="time-outline" title={t('driver.barred.checking')} body={t('driver.barred.checkingBody')} />;
  }
  return (
    <Warning
      tone="danger"
      to={barredBy === 'suspended' ? 'Support' : 'Application'}
      title={(barredBy === 'documents' ? line : undefined) ?? t(`driver.barred.${barredBy}`)}
      body={t(`driver.barred.${barredBy}Body`)}
    />
  );
}

export function DocumentsTile({ barredBy }: Props): ReactNode {
  const { t } = useTranslation();
  const { state } = useRenewal({ barredBy });
  return (
    <Card bare tone="grey" onPress={() => goTo('Application')} className="min-w-[120px] grow">
      <StatTile art="id-card" value={t(`driver.home.${state}`)} label={t('driver.home.documents')} />
    </Card>
  );
}
