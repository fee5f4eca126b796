import type { DeskCase } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CallBackButton } from '@/component/calls/CallBackButton';
import { Button, CountTabs, QueryView, StatusChip, Text } from '@/component/common';
import { statusTones, tripName } from '@/component/support/wording';
import { useApiMutation, useApiQuery } from '@/services/queries';
import { useWide } from '@/utils/useWide';
import { JobDetail } from '../jobs/JobDetail';
import { detailSkeleton } from '../QueueScreen';
import { deskViews } from '../screens';
import { keptFresh } from '../sections';
import { CaseThread } from './CaseThread';

/** From this width the job stands beside the thread; below it, they are two tabs. */
const THREE_COLUMNS_FROM = 1280;

function CaseHeading({ ticket: { id, category, status, reference, owner } }: { ticket: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const close = useApiMutation('POST /desk/cases/:id/close', { invalidates: deskViews });
  const who = owner && `${t(`agent.role.${owner.side ?? owner.role}`)} ${owner.firstName ?? ''}`;
  return (
    <View
      className={`flex-row flex-wrap items-center gap-3 border-b border-hairline px-5 pb-3 ${useWide() ? 'pt-5' : ''}`}
    >
      <View className="shrink grow">
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-level={2} variant="heading" className="shrink">
            {t(`support.category.${category}`)}
          </Text>
          <StatusChip label={t(`support.status.${status}`)} tone={statusTones[status]} />
        </View>
        <Text variant="small">{`#${reference} · ${who ?? t('agent.deletedAccount')}`}</Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-2">
        {owner && <CallBackButton ticketId={id} tone="secondary" />}
        {status !== 'closed' && (
          <Button
            small
            variant="dark"
            icon="checkmark"
            label={t('agent.cases.close')}
            busy={close.isPending}
            onPress={() => close.mutate({ params: { id } })}
          />
        )}
      </View>
    </View>
  );
}

function OpenCase({ ticket }: { ticket: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'thread' | 'job'>('thread');
  const beside = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const { trip } = ticket;
  const job = trip && <JobDetail id={trip.id} />;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <CaseHeading ticket={ticket} />
        {trip && !beside && (
          <CountTabs
            tabs={[
              { key: 'thread', label: t('agent.cases.thread') },
              { key: 'job', label: tripName(trip) },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
        {tab === 'job' && !beside ? job : <CaseThread ticket={ticket} />}
      </View>
      {trip && beside && <View className="w-[340px] bg-field">{job}</View>}
    </View>
  );
}

export function CaseDetail({ id }: { id: string }): ReactNode {
  const query = useApiQuery('GET /desk/cases/:id', { params: { id } }, keptFresh);
  return (
    <QueryView query={query} skeleton={detailSkeleton}>
      {(ticket) => <OpenCase ticket={ticket} />}
    </QueryView>
  );
}
