import type { DeskApplication } from '@moto/contract/desk-drivers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { interviewLine } from '@/component/application/Progress';
import { Button, Card, type ButtonProps } from '@/component/common';
import { Fact } from '../Fact';
import { usePassInterview, useRecordRidingTest } from '../queries';
import { DecisionSheet } from './DecisionSheet';
import { InterviewSheet } from './InterviewSheet';

/** The interview, the riding test and the decision: what has happened, and what can happen now. */
export function NextSteps({ file }: { file: DeskApplication }): ReactNode {
  const { t } = useTranslation();
  const { status, interview, testPassed, notes, missing } = file;
  const params = { id: file.id };
  const [sheet, setSheet] = useState<'interview' | 'decision'>();
  const close = (): void => setSheet(undefined);
  const passInterview = usePassInterview();
  const recordTest = useRecordRidingTest();
  const decided = status === 'approved' || status === 'rejected';

  const steps: (ButtonProps | false)[] = [
    status === 'submitted' && { label: t('agent.drivers.schedule'), onPress: () => setSheet('interview') },
    status === 'interview' && {
      label: t('agent.drivers.interviewPassed'),
      busy: passInterview.isPending,
      onPress: () => passInterview.mutate({ params }),
    },
    status === 'interview' && {
      label: t('agent.drivers.reschedule'),
      variant: 'secondary',
      onPress: () => setSheet('interview'),
    },
    ...[true, false].map(
      (passed): ButtonProps | false =>
        status === 'test' &&
        testPassed !== passed && {
          label: t(passed ? 'agent.drivers.testPassed' : 'agent.drivers.testFailed'),
          variant: passed ? 'primary' : 'secondary',
          busy: recordTest.isPending,
          onPress: () => recordTest.mutate({ params, body: { passed } }),
        },
    ),
    {
      label: t('agent.drivers.decide'),
      variant: missing.length === 0 ? 'primary' : 'outline',
      onPress: () => setSheet('decision'),
    },
  ];
  const testResult = testPassed === null ? 'notYet' : testPassed ? 'passed' : 'failed';

  return (
    <Card className="gap-1.5">
      <Fact
        label={t('application.requirement.interview')}
        value={interview ? interviewLine(interview) : !decided ? t('agent.drivers.result.notYet') : null}
      />
      <Fact
        label={t('application.requirement.test')}
        value={decided && testPassed === null ? null : t(`agent.drivers.result.${testResult}`)}
      />
      <Fact label={t('agent.drivers.decision')} value={decided ? t(`application.status.${status}`) : null} />
      <Fact label={t(decided ? 'agent.drivers.notes' : 'agent.drivers.earlierNotes')} value={notes} />
      {!decided && (
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          {steps.map((step) => step && <Button key={step.label} small className="shrink grow" {...step} />)}
        </View>
      )}
      {sheet === 'interview' && <InterviewSheet file={file} onClose={close} />}
      {sheet === 'decision' && <DecisionSheet file={file} onClose={close} />}
    </Card>
  );
}
