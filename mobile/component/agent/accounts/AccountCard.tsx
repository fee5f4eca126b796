import type { FoundAccount } from '@moto/contract/desk';
import type { StandingChange } from '@moto/contract/sanctions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Text } from '@/component/common';
import { TicketStatusChip } from '@/component/support/TicketParts';
import { categoryIcons, ticketLine, tripName } from '@/component/support/wording';
import { goTo } from '@/services/navigation';
import { formatDate, formatDateTime } from '@/utils/format';
import { SanctionButtons, StandingBanners } from './Standing';

interface Props {
  account: NonNullable<FoundAccount['account']>;
  onChangeStanding: (change: StandingChange) => Promise<unknown>;
}

export function AccountCard({ account, onChangeStanding }: Props): ReactNode {
  const { t } = useTranslation();
  const { firstName, role, createdAt, driver, trips, tickets } = account;
  return (
    <Card className="gap-2.5">
      <ListRow
        leading={<Avatar name={firstName} />}
        label={t(`agent.role.${role}`)}
        title={firstName ?? t('agent.noName')}
        subtitle={t('agent.find.since', { date: formatDate(createdAt) })}
      />
      <StandingBanners standing={account} onChange={onChangeStanding} />
      <SanctionButtons standing={account} onChange={onChangeStanding} />
      {driver && (
        <ListRow
          icon="id-card-outline"
          title={t('application.title')}
          subtitle={t(driver.suspended ? 'agent.drivers.bar.suspended' : `application.status.${driver.status}`)}
          onPress={() => goTo('Applications', { id: driver.id })}
        />
      )}
      {tickets.length > 0 && <Text variant="label">{t('agent.cases.filter.tickets')}</Text>}
      {tickets.map((ticket) => (
        <ListRow
          key={ticket.id}
          icon={categoryIcons[ticket.category]}
          title={t(`support.category.${ticket.category}`)}
          subtitle={ticketLine(ticket)}
          trailing={<TicketStatusChip status={ticket.status} />}
          onPress={() => goTo('Escalations', { id: ticket.id })}
        />
      ))}
      {trips.length > 0 && <Text variant="label">{t('agent.find.trips')}</Text>}
      {trips.map((trip) => (
        <ListRow
          key={trip.id}
          icon={categoryIcons[trip.kind]}
          title={tripName(trip)}
          subtitle={formatDateTime(trip.createdAt)}
          onPress={() => goTo('StuckJobs', { id: trip.id })}
        />
      ))}
    </Card>
  );
}
