import type { ReactNode } from 'react';

export function PopIn({ children }: { children: ReactNode }): ReactNode {
  return <div className="pop-in">{children}</div>;
}
