import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { Footnote, IconButton, MapScreen } from '@/component/common';
import { LocationBanner } from '@/component/home/LocationBanner';
import { goTo } from '@/services/navigation';
import { useDemo } from '@/services/service';
import { useCramped } from '@/utils/useCramped';
import { CashLine } from './CashLine';
import { HandBack } from './HandBack';
import { JobHeading } from './JobHeading';
import { JobMap } from './JobMap';
import { JobPlace } from './JobPlace';
import { NobodyCame } from './NobodyCame';
import { RunNotice, RunStops } from './RunStops';
import { SimulateRide } from './SimulateRide';
import { isBeforeStart, isWaiting, targetOf, type JobAtStage } from './stages';
import { StepButton } from './StepButton';
import { ContestedWarning, PositionWarning, WaitingSteps } from './Warnings';

function OtherActions({ job, stage }: JobAtStage): ReactNode {
  const other = stage === 'toRestaurant' ? 'customer' : 'restaurant';
  const beforeStart = isBeforeStart(stage);
  if (job.kind === 'ride' && !beforeStart) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {job.kind === 'order' && (
        <CallButton key={other} job={job} to={other} variant="pill" tone="outline" small className="shrink grow" />
      )}
      {beforeStart && <HandBack job={job} />}
    </View>
  );
}

export function RunningJob({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  // The phone is on the handlebars, out of a glove's reach.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const demo = useDemo();
  const cramped = useCramped();
  const target = targetOf(job, stage);
  const askForHelp = (): void => goTo('NewTicket', { jobId: job.id });
  return (
    <MapScreen
      sheetKey={stage}
      title={cramped ? `#${job.code}` : t(`driver.job.active.${job.kind}`)}
      right={<IconButton icon="help-buoy-outline" tone="white" label={t('driver.job.help')} onPress={askForHelp} />}
      map={<JobMap kind={job.kind} stage={stage} target={target} />}
      footer={
        <View className="flex-row items-center gap-2">
          {demo && target && <SimulateRide key={`${target.lat},${target.lng}`} to={target} />}
          <StepButton job={job} stage={stage} className="flex-1" />
        </View>
      }
    >
      <ContestedWarning job={job} />
      <PositionWarning />
      <LocationBanner />
      <JobHeading job={job} stage={stage} />
      <RunNotice job={job} stage={stage} />
      {isWaiting(stage) && <NobodyCame job={job} />}
      <JobPlace job={job} stage={stage} />
      <CashLine job={job} />
      <WaitingSteps />
      <OtherActions job={job} stage={stage} />
      <RunStops shown={job} />
      {demo && <Footnote text={t('driver.demo.simulateHint')} />}
    </MapScreen>
  );
}
