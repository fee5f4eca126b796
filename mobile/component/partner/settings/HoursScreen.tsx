import { everyDay, RANGES_A_DAY, roundTheClock, weeklyHours, type OpeningRange } from '@moto/contract/hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ErrorLine,
  Field,
  Footnote,
  IconButton,
  LinkButton,
  QueryView,
  Screen,
  SwitchRow,
  Text,
} from '@/component/common';
import { useDiscardGuard } from '@/component/common/forms';
import { goToDesk } from '@/services/navigation';
import { useApiMutation } from '@/services/queries';
import { changesRestaurant, useOwnRestaurant } from '../queries';
import { dayNames, isRoundTheClock, readTime, readWeek, typedWeek, writeTime, type TypedDay } from './hours';

const USUAL = { from: 10 * 60, to: 22 * 60 };
const usualRange = { from: writeTime(USUAL.from), to: writeTime(USUAL.to) };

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

function Day({ day, ranges, onChange, onCopy }: DayProps): ReactNode {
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
            onPress={() => onChange([...ranges, usualRange])}
          />
          <LinkButton label={t('partner.hours.copy')} onPress={onCopy} />
        </View>
      )}
    </Card>
  );
}

function Editor({ saved }: { saved: OpeningRange[] }): ReactNode {
  const { t } = useTranslation();
  const [always, setAlways] = useState(isRoundTheClock(saved));
  const [week, setWeek] = useState(() => typedWeek(always ? everyDay(USUAL.from, USUAL.to) : saved));
  const hours = always ? roundTheClock : readWeek(week);
  const allowLeaving = useDiscardGuard(JSON.stringify(typedWeek(hours)) !== JSON.stringify(typedWeek(saved)));
  const save = useApiMutation('PATCH /partner/restaurant', {
    ...changesRestaurant,
    inlineError: true,
    onSuccess: () => {
      allowLeaving();
      goToDesk('PartnerSettings');
    },
  });
  const footer = (
    <>
      <ErrorLine error={save.error} />
      <Button
        label={t('common.save')}
        disabled={!weeklyHours.safeParse(hours).success}
        busy={save.isPending}
        onPress={() => save.mutate({ body: { hours } })}
      />
    </>
  );
  return (
    <Screen title={t('partner.hours.title')} footer={footer}>
      <Card tone="wash">
        <SwitchRow label={t('partner.hours.always')} value={always} onChange={setAlways} />
      </Card>
      {!always &&
        dayNames.map((name, day) => {
          const ranges = week[day] ?? [];
          return (
            <Day
              key={name}
              day={t(`partner.days.${name}`)}
              ranges={ranges}
              onChange={(changed) => setWeek(week.map((each, at) => (at === day ? changed : each)))}
              onCopy={() => setWeek(week.map(() => ranges))}
            />
          );
        })}
      <Footnote text={t('partner.hours.zone')} />
    </Screen>
  );
}

export default function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant();
  if (restaurant.data) return <Editor saved={restaurant.data.hours} />;
  return (
    <Screen title={t('partner.hours.title')}>
      <QueryView query={restaurant}>{() => null}</QueryView>
    </Screen>
  );
}
