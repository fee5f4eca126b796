import { MINUTES_A_DAY, RANGES_A_DAY } from '@moto/contract/hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Field, IconButton, LinkButton, PINNED_TEXT_SCALE, SwitchRow, Text } from '@/component/common';
import { readTime, writeTime } from '@/utils/clockTime';
import { USUAL, type TypedDay } from './hours';

const usualRange = { from: writeTime(USUAL.from), to: writeTime(USUAL.to) };

/** A second sitting starts an hour after the last one ends, and lasts three. */
function rangeAfter(ranges: TypedDay): TypedDay[number] {
  const end = readTime(ranges.at(-1)?.to ?? '') || 0;
  return { from: writeTime((end + 60) % MINUTES_A_DAY), to: writeTime((end + 4 * 60) % MINUTES_A_DAY) };
}

function TimeField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (time: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const minutes = readTime(value);
  const readable = !Number.isNaN(minutes);
  return (
    <Field
      hideLabel
      label={label}
      placeholder="09:30"
      inputMode="decimal"
      selectTextOnFocus
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      value={value}
      onChangeText={onChange}
      onBlur={() => readable && onChange(writeTime(minutes))}
      error={readable ? undefined : t('partner.hours.badTime')}
      className="flex-1"
    />
  );
}

interface DayProps {
  day: string;
  ranges: TypedDay;
  onChange: (ranges: TypedDay) => void;
  onCopy: () => void;
}

export function DayHours({ day, ranges, onChange, onCopy }: DayProps): ReactNode {
  const { t } = useTranslation();
  const open = ranges.length > 0;
  const change = (at: number, part: Partial<TypedDay[number]>): void =>
    onChange(ranges.map((range, index) => (index === at ? { ...range, ...part } : range)));
  return (
    <Card className="gap-1.5">
      <SwitchRow
        label={day}
        hint={open ? undefined : t('partner.hours.closed')}
        value={open}
        onChange={(on) => onChange(on ? [usualRange] : [])}
      />
      {ranges.map(({ from, to }, at) => (
        <View key={at} className="gap-1">
          <View className="flex-row items-start gap-2">
            <TimeField
              label={t('partner.hours.opens', { day })}
              value={from}
              onChange={(time) => change(at, { from: time })}
            />
            <Text className="pt-3.5">–</Text>
            <TimeField
              label={t('partner.hours.closes', { day })}
              value={to}
              onChange={(time) => change(at, { to: time })}
            />
            {ranges.length > 1 && (
              <IconButton
                icon="close"
                label={t('partner.hours.removeRange')}
                onPress={() => onChange(ranges.filter((_, index) => index !== at))}
              />
            )}
          </View>
          {readTime(to) <= readTime(from) && (
            <Text variant="caption" className="px-1.5">
              {t('partner.hours.nextDay')}
            </Text>
          )}
        </View>
      ))}
      {open && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <LinkButton
            label={t('partner.hours.addRange')}
            disabled={ranges.length >= RANGES_A_DAY}
            onPress={() => onChange([...ranges, rangeAfter(ranges)])}
          />
          <LinkButton label={t('partner.hours.copy')} onPress={onCopy} />
        </View>
      )}
    </Card>
  );
}
