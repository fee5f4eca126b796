import type { TariffVersionView } from '@moto/contract/tariff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, confirm, LinkButton, ListRow, SectionTitle, ValueRow } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { useTariffVersions, useWithdrawTariff } from './queries';
import { changedFigures, formatFigure } from './tariffForm';

function Version({ version: { id, startsAt, started, changes } }: { version: TariffVersionView }): ReactNode {
  const { t } = useTranslation();
  const withdraw = useWithdrawTariff();
  const label = t('tariff.withdraw');
  const ask = async (): Promise<void> => {
    if (await confirm({ title: t('tariff.askWithdraw'), confirmLabel: label, danger: true }))
      withdraw.mutate({ params: { id } });
  };
  return (
    <Card tone={started ? 'quiet' : 'live'} className="gap-1">
      <ListRow
        title={formatDateTime(startsAt)}
        trailing={!started && <LinkButton color="danger" label={label} onPress={ask} />}
      />
      {changedFigures(changes).map(([figure, value]) => (
        <ValueRow key={figure} label={t(`tariff.figure.${figure}`)} value={formatFigure(figure, value)} />
      ))}
    </Card>
  );
}

/** The changes that are planned, or those that have been made. */
export function TariffVersions({ started }: { started: boolean }): ReactNode {
  const { t } = useTranslation();
  const versions = useTariffVersions().data?.items.filter((version) => version.started === started) ?? [];
  if (versions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t(started ? 'tariff.past' : 'tariff.planned')} />
      {versions.map((version) => (
        <Version key={version.id} version={version} />
      ))}
    </>
  );
}
