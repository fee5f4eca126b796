import type { DriverJob } from '@moto/contract/driving';
import type { DriverOrder } from '@moto/contract/orders';
import type { DriverRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaName } from '@/component/addresses/wording';
import { Card, DishPicture, ListRow, StatusChip, Text } from '@/component/common';
import { formatDistance, formatTime } from '@/utils/format';
import { isBeforeStart, type JobAtStage } from './stages';

function RestaurantCard({ order }: { order: DriverOrder }): ReactNode {
  const { t } = useTranslation();
  const { restaurant, readyAt, foodDueAt, dropArea } = order;
  return (
    <Card className="gap-2.5">
      <ListRow
        leading={<DishPicture picture={restaurant} size={48} />}
        title={restaurant.name}
        subtitle={restaurant.area}
      />
      <View className="flex-row flex-wrap gap-2">
        {readyAt ? (
          <StatusChip tone="success" icon="checkmark-circle" label={t('driver.job.ready')} />
        ) : (
          foodDueAt && <StatusChip icon="time-outline" label={t('driver.job.dueAt', { time: formatTime(foodDueAt) })} />
        )}
        <StatusChip tone="neutral" label={t('driver.job.items', { count: order.itemCount })} />
        {dropArea && <StatusChip tone="neutral" icon="flag" label={dropArea.neighbourhood} />}
      </View>
    </Card>
  );
}

interface DoorCardProps {
  door: NonNullable<DriverOrder['door']>;
  movedM: number;
  edited: boolean;
}

/** A notice is easy to miss on the road, so a moved pin or a corrected door stays marked on the card. */
function DoorCard({ door, movedM, edited }: DoorCardProps): ReactNode {
  const { t } = useTranslation();
  const parts = (['building', 'floor', 'flat'] as const).filter((part) => door[part]);
  const wishes = [
    door.dontRing && ({ icon: 'notifications-off-outline', label: t('driver.door.dontRing') } as const),
    door.leaveAtDoor && ({ icon: 'home-outline', label: t('driver.door.leaveAtDoor') } as const),
  ].filter((wish) => wish !== false);
  return (
    <Card className="gap-2.5">
      {movedM > 0 && (
        <StatusChip
          tone="dark"
          icon="location"
          label={t('driver.door.moved', { distance: formatDistance(movedM) })}
          className="self-start"
        />
      )}
      {edited && (
        <StatusChip tone="dark" icon="create-outline" label={t('driver.door.edited')} className="self-start" />
      )}
      <Text variant="heading">{door.text}</Text>
      {parts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {parts.map((part) => (
            <View
              key={part}
              className="shrink grow flex-row flex-wrap items-center gap-x-2 rounded-xl bg-field px-3 py-2"
            >
              <Text variant="label">{t(`driver.door.${part}`)}</Text>
              <Text variant="heading" className="shrink">
                {door[part]}
              </Text>
            </View>
          ))}
        </View>
      )}
      {door.note ? <Text color="body">“{door.note}”</Text> : null}
      {wishes.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {wishes.map((wish) => (
            <StatusChip key={wish.label} tone="info" {...wish} />
          ))}
        </View>
      )}
    </Card>
  );
}

function DropArea({ job, hint }: { job: DriverJob; hint: string }): ReactNode {
  const { t } = useTranslation();
  const title = job.dropArea ? areaName(job.dropArea) : job.neighbourhood;
  return <ListRow icon="flag" iconTone="dark" label={t('rides.destination')} title={title} subtitle={hint} />;
}

function RideCard({ ride, started }: { ride: DriverRide; started: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {!started && (
        <ListRow
          icon="person"
          iconTone="brand"
          label={t('rides.pickup')}
          title={ride.pickup?.text ?? ride.pickupArea?.neighbourhood ?? ''}
          subtitle={ride.pickup ? undefined : t('driver.later.signal')}
        />
      )}
      {ride.drop ? (
        <ListRow icon="flag" iconTone="dark" label={t('rides.destination')} title={ride.drop.text} />
      ) : (
        <DropArea job={ride} hint={t(started ? 'driver.later.signal' : 'driver.later.ride')} />
      )}
    </Card>
  );
}

/** Where to go now, in as much detail as the driver may know at this stage. */
export function JobPlace({ job, stage }: JobAtStage): ReactNode {
  const { t } = useTranslation();
  if (job.kind === 'ride') return <RideCard ride={job} started={!isBeforeStart(stage)} />;
  if (isBeforeStart(stage)) return <RestaurantCard order={job} />;
  if (job.door) return <DoorCard door={job.door} movedM={job.pinMovedM} edited={job.doorEdited} />;
  return (
    <Card>
      <DropArea job={job} hint={t('driver.later.signal')} />
    </Card>
  );
}
