import { jobKind, type JobKind } from '@moto/contract/jobs';
import { limits } from '@moto/contract/limits';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorLine,
  Field,
  LinkButton,
  QueryView,
  Screen,
  SwitchRow,
} from '@/component/common';
import { toPayOf } from '@/component/jobs/ownJobs';
import { useOwnJob } from '@/component/jobs/queries';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { PrivacyNote } from '@/component/privacy/PrivacyNote';
import { goHome, type ScreenProps } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { DeliveryQuestion } from './DeliveryQuestion';
import { FoodStars } from './FoodStars';
import { useJobFeedback } from './queries';
import { Question } from './Question';
import { Stars } from './Stars';
import { useFeedbackForm } from './useFeedbackForm';

/** Feedback opens while the driver still stands there, so the sum to pay stays until they confirm it. */
function CashDue({ jobId, kind }: { jobId: string; kind: JobKind }): ReactNode {
  const { t } = useTranslation();
  const job = useOwnJob(kind, jobId).data;
  if (job?.paymentStatus !== 'cash_due') return null;
  const amount = formatMoney(toPayOf(job));
  if (job.payment.kind === 'terminal')
    return <Banner icon="card-outline" title={t('payments.payOnTerminal', { amount })} />;
  const title = kind === 'order' ? t('feedback.payCourier', { amount }) : t('rides.payCash', { fare: amount });
  return <Banner icon="cash-outline" title={title} />;
}

function NothingDue({ given, onDone }: { given: boolean; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={given ? 'check' : 'hourglass'}
      title={t(given ? 'feedback.thanks' : 'feedback.closed')}
      body={t(given ? 'problems.already_rated' : 'problems.feedback_closed')}
      action={{ label: t('common.done'), onPress: onDone }}
    />
  );
}

export default function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const { jobId } = route.params;
  // A link may hold anything.
  const kind = jobKind.catch('order').parse(route.params.kind);
  const feedback = useJobFeedback(jobId);
  const leave = (): void => goHome(kind === 'ride' ? 'RideTab' : 'FoodTab');
  const { draft, change, complete, submit, sending, error } = useFeedbackForm(jobId, leave);
  const due = feedback.data?.state === 'due';
  return (
    <Screen
      title={t('feedback.title')}
      left="close"
      right={due && <LinkButton label={t('feedback.skip')} onPress={leave} />}
      footer={
        due && (
          <>
            <CashDue jobId={jobId} kind={kind} />
            <ErrorLine error={error} />
            <Button label={t('feedback.submit')} onPress={submit} disabled={!complete} busy={sending} />
          </>
        )
      }
    >
      {kind === 'order' && <DeliveryQuestion orderId={jobId} />}
      <QueryView query={feedback}>
        {(job) =>
          due ? (
            <>
              <Question kind={kind} job={job} />
              <Stars value={draft.stars} onChange={(stars) => change({ stars })} />
              {kind === 'order' && (
                <FoodStars orderId={jobId} value={draft.foodStars} onChange={(foodStars) => change({ foodStars })} />
              )}
              <Field
                label={t('feedback.comment')}
                multiline
                maxLength={limits.noteLength}
                value={draft.comment}
                onChangeText={(comment) => change({ comment })}
              />
              <ContactWarning reader="call_centre" text={draft.comment} />
              <Card>
                <SwitchRow
                  label={t('feedback.block')}
                  hint={t('feedback.blockHint')}
                  value={draft.blockDriver}
                  onChange={(blockDriver) => change({ blockDriver })}
                />
              </Card>
              <PrivacyNote
                title={t(kind === 'order' ? 'feedback.food.confidential' : 'feedback.confidential')}
                body={t('feedback.confidentialBody', { stars: policy.feedback.escalatesAtStars })}
              />
            </>
          ) : (
            <NothingDue given={job.state === 'given'} onDone={leave} />
          )
        }
      </QueryView>
    </Screen>
  );
}
