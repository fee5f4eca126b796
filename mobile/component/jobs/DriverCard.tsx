import type { DriverCard as Driver } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, NumberPlate, Text } from '@/component/common';
import { useNarrow } from '@/utils/useNarrow';

/** All that a customer may know of a driver. `label` is their role: "Your courier". */
export function DriverCard({ driver, label }: { driver: Driver; label: string }): ReactNode {
  const narrow = useNarrow();
  return (
    <Card bare className={`px-3 py-2.5 ${narrow ? 'gap-1' : 'flex-row items-center gap-3'}`}>
      <Avatar name={driver.firstName} photoUrl={driver.photoUrl} />
      <View className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 ${narrow ? '' : 'flex-1'}`}>
        <View className="shrink">
          <Text variant="strong">{driver.firstName}</Text>
          <Text variant="small">{label}</Text>
        </View>
        {driver.plate ? <NumberPlate plate={driver.plate} /> : null}
      </View>
    </Card>
  );
}
