import type { ReactNode } from 'react';
import { Skeleton } from '@/component/common';
import { HomeFrame } from '@/component/home/HomeFrame';

export default function RideTab(): ReactNode {
  return (
    <HomeFrame>
      <Skeleton rows={2} />
    </HomeFrame>
  );
}
