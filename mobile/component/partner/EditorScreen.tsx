import type { ComponentProps, ReactNode } from 'react';
import { Header, Screen } from '@/component/common';
import { WaitingBar } from './WaitingBar';

/** A page above the restaurant's tabs. */
export function EditorScreen({ title, onBack, right, ...screen }: ComponentProps<typeof Screen>): ReactNode {
  const header = (
    <>
      <Header title={title} onBack={onBack} right={right} />
      <WaitingBar className="mx-5 mb-1" />
    </>
  );
  return <Screen {...screen} header={header} />;
}
