import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ErrorLine, Text } from '@/component/common';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  wordFor: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** One choice among a few, as a form's field. */
export function ChipField<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, wordFor, value, onChange, error } = props;
  return (
    <View className="gap-1">
      <Text variant="label" className="px-1.5">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip key={option} label={wordFor(option)} selected={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
      <ErrorLine message={error} className="px-1.5" />
    </View>
  );
}
