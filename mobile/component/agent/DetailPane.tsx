import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { QueryView } from '@/component/common';
import type { ApiQuery } from '@/services/queries';

interface Props<Data> {
  query: ApiQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** A scrolling column of cards about one thing. */
export function DetailPane<Data>({ query, children }: Props<Data>): ReactNode {
  return (
    <ScrollView className="flex-1" contentContainerClassName="w-full max-w-[720px] grow gap-3 self-center p-5">
      <QueryView query={query}>{children}</QueryView>
    </ScrollView>
  );
}
