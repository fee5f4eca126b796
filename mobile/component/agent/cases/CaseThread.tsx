import type { DeskCase } from '@moto/contract/desk';
import type { StandingChange } from '@moto/contract/sanctions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, StatusChip, Text } from '@/component/common';
import { Composer } from '@/component/support/Composer';
import { Thread } from '@/component/support/Thread';
import { useCramped } from '@/utils/useCramped';
import { SanctionButtons, StandingBanners } from '../accounts/Standing';
import { useChangeOwnerStanding, useReplyToCase } from '../queries';
import { ComplaintCard } from './ComplaintCard';
import { RatingStars } from './RatingStars';

const openings = ['sorry', 'details', 'looking'] as const;

function RatingCard({ rating }: { rating: NonNullable<DeskCase['rating']> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RatingStars rating={rating} size={22} />
        <StatusChip
          tone="neutral"
          icon="eye-off-outline"
          label={t(rating.foodStars ? 'agent.cases.hiddenFromBoth' : 'agent.cases.hiddenFromDriver')}
        />
      </View>
      {rating.comment ? <Text variant="strong">“{rating.comment}”</Text> : null}
      {rating.blockDriver && <Text variant="small">{t('agent.cases.blocked')}</Text>}
    </Card>
  );
}

export function CaseThread({ ticket, heading }: { ticket: DeskCase; heading: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { id, rating, owner } = ticket;
  const cramped = useCramped();
  const reply = useReplyToCase({ inlineError: true });
  const standing = useChangeOwnerStanding({ inlineError: true });
  const changeStanding = (body: StandingChange): Promise<unknown> => standing.mutateAsync({ params: { id }, body });
  return (
    <>
      <Thread
        openedAt={ticket.createdAt}
        messages={ticket.messages}
        reader="agent"
        authorOf={({ from, firstName }) => firstName ?? t(from === 'agent' ? 'agent.role.agent' : 'agent.noName')}
      >
        {heading}
        {ticket.trip && ticket.lines.length > 0 && <ComplaintCard ticket={ticket} jobId={ticket.trip.id} />}
        {rating && <RatingCard rating={rating} />}
        {ticket.draft && <Banner tone="neutral" icon="information-circle" title={t('agent.cases.draft')} />}
        {owner && <StandingBanners standing={owner} onChange={changeStanding} />}
        {/* With a job, these stand beside its customer. */}
        {owner && !ticket.trip && <SanctionButtons standing={owner} onChange={changeStanding} />}
      </Thread>
      {owner && (
        <Composer
          key={id}
          ticketId={id}
          label={t('agent.cases.write')}
          sendLabel={t('agent.cases.reply')}
          openings={
            cramped ? undefined : openings.map((key) => t(`agent.cases.openings.${key}`, { returnObjects: true }))
          }
          send={reply}
        />
      )}
    </>
  );
}
