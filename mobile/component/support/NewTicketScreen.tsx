import { ticketInput, ticketTopic } from '@moto/contract/support';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Art, Button, ErrorLine, Footnote, Screen } from '@/component/common';
import { FormField, useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import type { ScreenProps } from '@/services/navigation';
import { useCramped } from '@/utils/useCramped';
import { ChipField } from './ChipField';
import { useOpenTicket } from './queries';
import { TripPicker } from './TripPicker';

export default function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useSchemaForm(ticketInput, { text: '', jobId: route.params?.jobId });
  const [text, jobId] = useWatch({ control, name: ['text', 'jobId'] });
  const leaveFreely = useDiscardGuard(text.trim() !== '');
  const send = useOpenTicket({
    inlineError: true,
    onSuccess: ({ id }) => {
      leaveFreely();
      navigation.replace('Ticket', { id });
    },
  });

  return (
    <Screen
      title={t('support.newTicket')}
      footer={
        <>
          <ErrorLine error={send.error} />
          <Button
            label={t('support.send')}
            busy={send.isPending}
            onPress={handleSubmit((body) => send.mutate({ body }))}
          />
        </>
      }
    >
      {!useCramped() && <Art name="clipboard" size={84} style={{ alignSelf: 'center' }} />}
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <ChipField
            label={t('support.about')}
            options={ticketTopic.options}
            wordFor={(topic) => t(`support.category.${topic}`)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('support.chooseOne')}
          />
        )}
      />
      <TripPicker jobId={jobId} onChange={(id) => setValue('jobId', id)} />
      <FormField control={control} name="text" label={t('support.whatHappened')} multiline />
      <ContactWarning reader="call_centre" text={text} />
      <Footnote icon="lock-closed" text={t('support.onlyCallCentre')} />
    </Screen>
  );
}
