import type { ReactNode } from 'react';
import { Skeleton } from '@/component/common';
import { HomeFrame } from '@/component/home/HomeFrame';

export default function FoodTab(): ReactNode {
  return (
    <HomeFrame list deliverTo>
      <Skeleton rows={2} />
    </HomeFrame>
  );
}
