import type { DriverCard as Driver } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { Avatar, Card, ListRow, NumberPlate } from '@/component/common';

/** All that a customer may know of a driver. `label` is their role: "Your courier". */
export function DriverCard({ driver, label }: { driver: Driver; label: string }): ReactNode {
  return (
    <Card bare className="px-3 py-2.5">
      <ListRow
        leading={<Avatar name={driver.firstName} photoUrl={driver.photoUrl} />}
        title={driver.firstName}
        subtitle={label}
        trailing={driver.plate ? <NumberPlate plate={driver.plate} /> : null}
      />
    </Card>
  );
}
