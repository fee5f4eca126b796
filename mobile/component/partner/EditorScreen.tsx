import type { ComponentProps, ReactNode } from 'react';
import { Header, Screen } from '@/component/common';
import { goToDesk } from '@/services/navigation';
import { WaitingBanner } from './DeskBanners';

/** A page above the restaurant's tabs. While the bell rings, it says why. */
export function EditorScreen({ title, onBack, right, ...screen }: ComponentProps<typeof Screen>): ReactNode {
  const header = (
    <>
      <Header title={title} onBack={onBack} right={right} />
      <WaitingBanner onShow={() => goToDesk('PartnerHome')} className="mx-5 mb-1" />
    </>
  );
  return <Screen {...screen} header={header} />;
}
