import type { DriverJob } from '@moto/contract/driving';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ActionDisc, Banner, Card, IconButton, ListRow, MapScreen, StatusChip, Text } from '@/component/common';
import { LocationBanner } from '@/component/home/LocationBanner';
import { openDirections } from '@/services/driverDirections';
import { goTo } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { JobMap } from './JobMap';
import { JobPlace } from './JobPlace';
import { HandBack, NobodyCame } from './JobTrouble';
import { SimulateRide } from './SimulateRide';
import { isBeforeStart, stagesOf, targetOf, type Stage } from './stages';
import { StepButton } from './StepButton';
import { PositionWarning, WaitingSteps } from './Warnings';

interface Props {
  job: DriverJob;
  stage: Stage;
}

function JobHeading({ job, stage }: Props): ReactNode {
  const { t } = useTranslation();
  const stages = stagesOf(job);
  const step = stages.indexOf(stage) + 1;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <Text variant="label">{t(`driver.job.code.${job.kind}`)}</Text>
        <Text variant="display">#{job.code}</Text>
      </View>
      <View className="shrink gap-2">
        <StatusChip label={t('driver.job.step', { step, steps: stages.length, name: t(`driver.stage.${stage}`) })} />
        <View aria-hidden className="flex-row gap-1">
          {stages.map((each, index) => (
            <View key={each} className={`h-1.5 flex-1 rounded-full ${index < step ? 'bg-brand' : 'bg-hairline'}`} />
          ))}
        </View>
      </View>
    </View>
  );
}

function CashLine({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const cash = job.cashToCollectKurus;
  return (
    <Card bare tone={cash ? 'live' : 'quiet'} className="px-3.5 py-2">
      <ListRow
        icon={cash ? 'cash-outline' : 'card-outline'}
        iconTone={cash ? 'soft' : 'mist'}
        title={t(cash ? 'driver.job.cash' : 'driver.job.noCash')}
        trailing={
          <Text variant={cash ? 'title' : 'small'}>{cash ? formatMoney(cash) : t('driver.job.paidByCard')}</Text>
        }
      />
    </Card>
  );
}

export function RunningJob({ job, stage }: Props): ReactNode {
  const { t } = useTranslation();
  // The phone is on the handlebars, out of a glove's reach.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const target = targetOf(job, stage);
  const navigate = (): Promise<void> | null =>
    target && openDirections(target).catch(() => showToast({ tone: 'error', title: t('driver.job.noNavigationApp') }));
  const askForHelp = (): void => goTo('NewTicket', { jobId: job.id });
  return (
    <MapScreen
      title={t(`driver.job.active.${job.kind}`)}
      right={<IconButton icon="help-buoy-outline" tone="white" label={t('driver.job.help')} onPress={askForHelp} />}
      map={<JobMap kind={job.kind} stage={stage} target={target} />}
      footer={<StepButton job={job} stage={stage} />}
    >
      <WaitingSteps />
      <PositionWarning />
      <LocationBanner />
      <JobHeading job={job} stage={stage} />
      {job.withAgent && (
        <Banner icon="headset" title={t('driver.job.withAgent')} body={t('driver.job.withAgentBody')} />
      )}
      <JobPlace job={job} stage={stage} />
      <CashLine job={job} />
      <View className="flex-row justify-evenly">
        <CallButton job={job} to="customer" />
        {!isBeforeStart(stage) && <CallButton job={job} to="restaurant" label={t('driver.job.restaurant')} />}
        <ActionDisc icon="navigate" label={t('driver.job.navigate')} onPress={navigate} />
        {target && <SimulateRide to={target} />}
        {isBeforeStart(stage) && <HandBack job={job} />}
      </View>
      {(stage === 'atDoor' || stage === 'atPickup') && job.waitEndsAt && !job.withAgent && (
        <NobodyCame job={job} from={job.waitEndsAt} />
      )}
    </MapScreen>
  );
}
