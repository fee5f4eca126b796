import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, LinkButton, ListRow, Text } from '@/component/common';
import { pickupIcons } from '@/component/map';
import { hasOtherJobs, openActiveJob, otherBagsAboard, useStopsLeft, type StopLeft } from './run';
import { collectionWords } from './wording';
import type { JobAtStage } from './stages';

function placeName({ job, kind }: StopLeft): string {
  if (job.kind === 'order') return kind === 'pickup' ? job.restaurant.name : (job.door?.text ?? job.neighbourhood);
  return (
    (kind === 'pickup' ? (job.pickup?.text ?? job.pickupArea?.neighbourhood) : job.drop?.text) ?? job.neighbourhood
  );
}

/** Every stop that is left, in order. Tapping one opens that job, with its own door, cash and call. */
export function RunStops({ shown }: { shown: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const stops = useStopsLeft();
  if (!hasOtherJobs(stops, shown)) return null;
  const current = stops.find(({ job }) => job.id === shown.id);
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="strong">
        {t('driver.run.title')}
      </Text>
      {stops.map((stop, index) => (
        <Card key={stop.kind + stop.job.id} bare tone={stop === current ? 'live' : undefined} className="px-3 py-2">
          <ListRow
            icon={stop.kind === 'pickup' ? pickupIcons[stop.job.kind] : 'flag'}
            iconTone={stop.kind === 'pickup' ? 'brand' : 'dark'}
            label={t(`driver.run.stop.${stop.kind}`, { number: index + 1, code: stop.job.code })}
            title={placeName(stop)}
            subtitle={stop.kind === 'drop' ? collectionWords(stop.job) : undefined}
            onPress={stop.job.id === shown.id ? undefined : () => openActiveJob(stop.job)}
          />
        </Card>
      ))}
    </View>
  );
}

/** Says which bag this door gets, or that the job on the screen is not the one whose turn it is. */
export function RunNotice({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  const stops = useStopsLeft();
  const next = stops[0]?.job;
  if (stage === 'atDoor' && !job.withAgent && otherBagsAboard(stops, job).length > 0) {
    return <Banner icon="bag-handle" title={t('driver.run.onlyThisBag', { code: job.code })} />;
  }
  if (!next || next.id === job.id) return null;
  return (
    <Banner
      icon="alert-circle"
      title={t('driver.run.next', { code: next.code })}
      trailing={<LinkButton label={t('driver.run.open')} onPress={() => openActiveJob(next)} />}
    />
  );
}
