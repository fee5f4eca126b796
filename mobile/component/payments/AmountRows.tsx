import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, ValueRow } from '@/component/common';
import type { AmountLine } from './bill';

export function AmountRows({ lines }: { lines: AmountLine[] }): ReactNode {
  return (
    <View className="gap-1.5">
      {lines.map((line) => (
        <Fragment key={line.label}>
          {line.total && <Divider className="my-1" />}
          <ValueRow {...line} />
        </Fragment>
      ))}
    </View>
  );
}
