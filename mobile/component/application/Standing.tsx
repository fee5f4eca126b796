import type { Application } from '@moto/contract/applications';
import { documentType, type DriverStatus } from '@moto/contract/driving';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Button, Card, ProgressRing, Text, TIGHT_TEXT_SCALE, type ArtName } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useCramped } from '@/utils/useCramped';
import { documentsToRenew, renewalLine, requirementNames } from './documents';
import { interviewLine } from './Progress';

const pictures: Record<DriverStatus, ArtName> = {
  draft: 'id-card',
  submitted: 'hourglass',
  interview: 'clipboard',
  test: 'motorcycle',
  approved: 'party',
  rejected: 'warning',
};

function whatComesNext({ status, interview, testPassed }: Application): string {
  if (status === 'interview' && interview) return interviewLine(interview);
  if (status === 'test' && testPassed !== null) return t(`application.next.${testPassed ? 'passed' : 'failed'}`);
  return t(`application.next.${status}`);
}

function Words({ title, notes, next }: { title: string; notes?: string; next: string }): ReactNode {
  return (
    <View role="status" className="flex-1 gap-0.5">
      <Text variant="heading">{title}</Text>
      {notes ? <Text>{notes}</Text> : null}
      <Text variant="small">{next}</Text>
    </View>
  );
}

/** The ring and the headline both count documents. The plate and the portrait are named once those are in. */
function Draft({ missing }: Application): ReactNode {
  const { t } = useTranslation();
  const all = documentType.options.length;
  const toGo = documentType.options.filter((type) => missing.includes(type)).length;
  const stage = toGo > 0 ? 'draft' : missing.length > 0 ? 'almost' : 'ready';
  return (
    <Card tone="live" className="flex-row items-center gap-3">
      <ProgressRing share={1 - toGo / all}>
        <Text variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>{`${all - toGo}/${all}`}</Text>
      </ProgressRing>
      <Words
        title={stage === 'draft' ? t('application.toGo', { count: toGo }) : t(`application.${stage}`)}
        next={t(`application.next.${stage}`, { names: requirementNames(missing) })}
      />
    </Card>
  );
}

/** Where the application stands, and what happens next. */
export function Standing({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { status, missing, notes, testPassed } = application;
  if (status === 'draft') return <Draft {...application} />;
  const due = documentsToRenew(application);
  const decided = status === 'approved' || status === 'rejected';
  const renewing = status === 'approved' && due.length > 0;
  return (
    <Card tone={status === 'rejected' || missing.length > 0 ? 'trouble' : 'live'} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Words
          title={renewing ? renewalLine(due) : t(`application.status.${status}`)}
          notes={decided && !renewing ? notes : undefined}
          next={whatComesNext(application)}
        />
        {!cramped && <Art name={renewing ? 'id-card' : pictures[status]} size={56} />}
      </View>
      {!renewing && missing.length > 0 && (
        <Text variant="smallStrong" color="danger-deep">
          {t('application.sendAgain', { names: requirementNames(missing) })}
        </Text>
      )}
      {status === 'test' && testPassed === false && (
        <Button small variant="dark" label={t('application.askSupport')} onPress={() => goTo('NewTicket')} />
      )}
    </Card>
  );
}
