import type { RefundedLine } from '@moto/contract/refunds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow, Stepper } from '@/component/common';
import { formatMoney } from '@/utils/format';

/** How many of each line are ticked, by its index in the order. */
export type Ticked = Partial<Record<number, number>>;

export function tickedLines(lines: RefundedLine[], ticked: Ticked): RefundedLine[] {
  return lines
    .map((line) => ({ ...line, qty: Math.min(line.qty, ticked[line.index] ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

interface Props {
  /** What can be ticked, with the most of each. */
  lines: RefundedLine[];
  ticked: Ticked;
  onChange: (ticked: Ticked) => void;
  /** More to ask about a line once it is ticked. */
  detailsOf?: (line: RefundedLine) => ReactNode;
}

/** A customer ticks what was wrong with it, and an agent what to refund. */
export function LineChooser({ lines, ticked, onChange, detailsOf }: Props): ReactNode {
  return lines.map((line) => {
    const { index, name, qty, unitPriceKurus } = line;
    const count = Math.min(qty, ticked[index] ?? 0);
    const setCount = (value: number): void => onChange({ ...ticked, [index]: value });
    return (
      <View key={index}>
        <ChoiceRow
          kind="checkbox"
          label={qty > 1 ? `${count || qty}× ${name}` : name}
          detail={formatMoney(unitPriceKurus * (count || qty))}
          checked={count > 0}
          onPress={() => setCount(count > 0 ? 0 : 1)}
        />
        {count > 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 py-1 pl-8">
            {detailsOf?.(line)}
            {qty > 1 && <Stepper name={name} value={count} max={qty} onChange={setCount} />}
          </View>
        )}
      </View>
    );
  });
}
