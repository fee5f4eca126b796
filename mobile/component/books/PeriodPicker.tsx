import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { printedDate, typedDate } from '@/component/application/typed';
import { Button, Chip, IconButton, Segmented, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { businessToday, daysOf, formatDays, neighbour, spans, type Period } from './periods';

export interface PeriodProps {
  period: Period;
  onChange: (period: Period) => void;
}

const dayForm = z.object({ day: typedDate });

function DaySheet({ period, onChange, onClose }: PeriodProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(dayForm, { day: printedDate(period.day) });
  const show = handleSubmit(({ day }) => {
    onChange({ ...period, day });
    onClose();
  });
  return (
    <Sheet title={t('books.goToDate')} onClose={onClose} footer={<Button label={t('books.show')} onPress={show} />}>
      <FormField
        control={control}
        name="day"
        label={t('books.date')}
        placeholder={t('application.dateFormat')}
        inputMode="decimal"
        onSubmitEditing={() => void show()}
      />
    </Sheet>
  );
}

export function PeriodPicker({ period, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const days = daysOf(period);
  return (
    <View className="gap-2">
      <Segmented
        tabs={spans.map((key) => ({ key, label: t(`books.span.${key}`) }))}
        value={period.span}
        onChange={(span) => onChange({ ...period, span })}
      />
      <View className="flex-row items-center justify-between gap-2">
        <IconButton icon="chevron-back" label={t('books.earlier')} onPress={() => onChange(neighbour(period, -1))} />
        <Chip
          outlined
          icon="calendar-outline"
          label={formatDays(days)}
          onPress={() => setTyping(true)}
          className="shrink"
        />
        <IconButton
          icon="chevron-forward"
          label={t('books.later')}
          disabled={days.to >= businessToday()}
          onPress={() => onChange(neighbour(period, 1))}
        />
      </View>
      {typing && <DaySheet period={period} onChange={onChange} onClose={() => setTyping(false)} />}
    </View>
  );
}
