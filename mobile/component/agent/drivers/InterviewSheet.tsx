import { interviewInput, type DeskApplication } from '@moto/contract/desk-drivers';
import { policy } from '@moto/contract/policy';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { typedDate } from '@/component/application/typed';
import { Button, ErrorLine, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { readTime, writeTime } from '@/utils/clockTime';
import { formatTime } from '@/utils/format';
import { useScheduleInterview } from '../queries';

const clockTime = z
  .string()
  .transform((typed) => writeTime(readTime(typed)))
  .refine((time) => interviewInput.shape.time.safeParse(time).success, { error: () => t('partner.hours.badTime') });
const interviewForm = interviewInput.extend({ date: typedDate, time: clockTime });

export function InterviewSheet({ file, onClose }: { file: DeskApplication; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { interview } = file;
  const { control, handleSubmit } = useSchemaForm(interviewForm, {
    date: interview ? new Date(interview.at).toLocaleDateString('tr-TR', { timeZone: policy.timeZone }) : '',
    time: interview ? formatTime(interview.at) : '',
    place: interview?.place ?? '',
  });
  const place = useWatch({ control, name: 'place' }) ?? '';
  const schedule = useScheduleInterview({
    inlineError: true,
    onSuccess: onClose,
  });
  const save = handleSubmit((body) => schedule.mutate({ params: { id: file.id }, body }));
  return (
    <Sheet
      title={t('application.requirement.interview')}
      onClose={onClose}
      footer={
        <>
          <ErrorLine error={schedule.error} />
          <Button label={t('common.save')} busy={schedule.isPending} onPress={save} />
        </>
      }
    >
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="date"
          label={t('agent.drivers.date')}
          placeholder={t('application.dateFormat')}
          inputMode="decimal"
          className="flex-[3]"
        />
        <FormField
          control={control}
          name="time"
          label={t('agent.drivers.time')}
          placeholder="14:30"
          inputMode="decimal"
          className="flex-[2]"
        />
      </View>
      <FormField
        control={control}
        name="place"
        label={t('agent.drivers.place')}
        hint={t('agent.drivers.applicantReads')}
      />
      <ContactWarning text={place} />
    </Sheet>
  );
}
