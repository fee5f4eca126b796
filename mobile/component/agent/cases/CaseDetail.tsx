import type { DeskCase } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountTabs, QueryView } from '@/component/common';
import { threadSkeleton } from '@/component/chat/MessageLog';
import { tripName } from '@/component/support/wording';
import { useCramped } from '@/utils/useCramped';
import { whenTouched } from '@/utils/whenTouched';
import { JobDetail } from '../jobs/JobDetail';
import { useCase } from '../queries';
import { CaseHeading } from './CaseHeading';
import { CaseThread } from './CaseThread';

/** From this width the job stands beside the thread; below it, they are two tabs. */
const THREE_COLUMNS_FROM = 1280;
/** Below this height the heading would leave the messages no room, so it scrolls with them. */
const PINNED_HEADING_FROM = 480;

/** Thread and job keep their places in the tree, so turning a tablet leaves the one in use as it was. */
function OpenCase({ ticket }: { ticket: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'thread' | 'job'>('thread');
  const beside = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const cramped = useCramped(PINNED_HEADING_FROM);
  const showsThread = beside || tab === 'thread';
  const { trip } = ticket;
  // A message that arrives while the job's tab is in front has not been shown.
  const [seenMessages, setSeenMessages] = useState(ticket.messages.length);
  if (showsThread && seenMessages !== ticket.messages.length) setSeenMessages(ticket.messages.length);
  const heading = <CaseHeading ticket={ticket} seenMessages={seenMessages} />;
  return (
    <View className={`flex-1 ${beside ? 'flex-row' : ''}`}>
      <View className={showsThread ? 'flex-1' : ''}>
        {!cramped && heading}
        {trip && !beside && (
          <CountTabs
            tabs={[
              {
                key: 'thread',
                label: t('agent.cases.thread'),
                count: ticket.messages.length - seenMessages || undefined,
              },
              { key: 'job', label: tripName(trip) },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
        {showsThread && (
          <View className="flex-1" {...whenTouched(() => setTab('thread'))}>
            <CaseThread ticket={ticket} heading={cramped && <View className="-mx-5">{heading}</View>} />
          </View>
        )}
      </View>
      {trip && (beside || tab === 'job') && (
        <View className={beside ? 'w-[340px] bg-field' : 'flex-1'} {...whenTouched(() => setTab('job'))}>
          <JobDetail id={trip.id} />
        </View>
      )}
    </View>
  );
}

export function CaseDetail({ id }: { id: string }): ReactNode {
  const query = useCase(id);
  return (
    <QueryView query={query} skeleton={threadSkeleton}>
      {(ticket) => <OpenCase ticket={ticket} />}
    </QueryView>
  );
}
