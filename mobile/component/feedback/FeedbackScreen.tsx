import type { JobFeedback } from '@moto/contract/feedback';
import { jobKind, type JobKind } from '@moto/contract/jobs';
import { limits } from '@moto/contract/limits';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Art,
  Avatar,
  Button,
  Card,
  EmptyState,
  ErrorLine,
  Field,
  LinkButton,
  QueryView,
  Screen,
  SwitchRow,
  Text,
} from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { PrivacyNote } from '@/component/privacy/PrivacyNote';
import { goHome, type ScreenProps } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';
import { formatDateTime } from '@/utils/format';
import { Stars } from './Stars';
import { useFeedbackForm } from './useFeedbackForm';

function Question({ kind, job: { driver, code, endedAt } }: { kind: JobKind; job: JobFeedback }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <View className="mb-2 flex-row items-center gap-5">
        <Art name="party" size={44} style={{ transform: [{ scaleX: -1 }] }} />
        <View className="rounded-full bg-brand-wash p-2">
          <Avatar name={driver?.firstName} photoUrl={driver?.photoUrl} size={100} />
        </View>
        <Art name="party" size={44} />
      </View>
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {t(`feedback.question.${kind}`)}
      </Text>
      <Text variant="small" className="text-center">
        {[driver?.firstName, `#${code}`, endedAt && formatDateTime(endedAt)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function NothingDue({ given }: { given: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={given ? 'check' : 'hourglass'}
      title={t(given ? 'feedback.thanks' : 'feedback.closed')}
      body={t(given ? 'problems.already_rated' : 'problems.feedback_closed')}
      action={{ label: t('common.done'), onPress: () => goHome() }}
    />
  );
}

export default function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const { jobId } = route.params;
  // A link may hold anything.
  const kind = jobKind.catch('order').parse(route.params.kind);
  const feedback = useApiQuery('GET /jobs/:id/feedback', { params: { id: jobId } });
  const { draft, change, complete, submit, sending, error } = useFeedbackForm(jobId);
  const due = feedback.data?.state === 'due';
  return (
    <Screen
      title={t('feedback.title')}
      left="close"
      right={due && <LinkButton label={t('feedback.skip')} onPress={() => goHome()} />}
      footer={
        due && (
          <>
            <ErrorLine error={error} />
            <Button label={t('feedback.submit')} onPress={submit} disabled={!complete} busy={sending} />
          </>
        )
      }
    >
      <QueryView query={feedback}>
        {(job) =>
          due ? (
            <>
              <Question kind={kind} job={job} />
              <Stars value={draft.stars} onChange={(stars) => change({ stars })} />
              <Field
                label={t('feedback.comment')}
                multiline
                maxLength={limits.noteLength}
                value={draft.comment}
                onChangeText={(comment) => change({ comment })}
              />
              <ContactWarning text={draft.comment} />
              <Card>
                <SwitchRow
                  label={t('feedback.block')}
                  hint={t('feedback.blockHint')}
                  value={draft.blockDriver}
                  onChange={(blockDriver) => change({ blockDriver })}
                />
              </Card>
              <PrivacyNote
                title={t('feedback.confidential')}
                body={t('feedback.confidentialBody', { stars: policy.feedback.escalatesAtStars })}
              />
            </>
          ) : (
            <NothingDue given={job.state === 'given'} />
          )
        }
      </QueryView>
    </Screen>
  );
}
