import { limits } from '@moto/contract/limits';
import type { CustomerOrder } from '@moto/contract/orders';
import { subtotalOf, unrefundedLines } from '@moto/contract/pricing';
import { lineFault, type LineFault } from '@moto/contract/refunds';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  ErrorLine,
  Field,
  Footnote,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  Text,
} from '@/component/common';
import { useDiscardGuard } from '@/component/common/forms';
import { useOwnOrder } from '@/component/jobs/queries';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import type { PickedFile } from '@/services/files';
import type { ScreenProps } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { LineChooser, tickedLines, type Ticked } from './LineChooser';
import { PhotoButtons } from './PhotoButtons';
import { useAttachPhoto, useComplain } from './queries';

const thumbnail = { width: 56, height: 56, borderRadius: 12 };

function ChosenPhoto({ photo, onRemove }: { photo: PickedFile; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Image source={{ uri: photo.uri }} accessibilityLabel="" style={thumbnail} />}
      title={t('refunds.photo')}
      trailing={<IconButton icon="trash-outline" label={t('refunds.removePhoto')} onPress={onRemove} />}
    />
  );
}

function NothingToReport({
  order,
  navigation,
}: Pick<ScreenProps<'Complaint'>, 'navigation'> & { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { id, complaintId } = order;
  const action = complaintId
    ? { label: t('refunds.seeReport'), onPress: () => navigation.replace('Ticket', { id: complaintId }) }
    : { label: t('history.help'), onPress: () => navigation.replace('NewTicket', { jobId: id }) };
  return (
    <EmptyState
      art="headphones"
      title={t(`problems.${complaintId ? 'already_reported' : 'too_late_to_report'}`)}
      action={action}
    />
  );
}

export default function ComplaintScreen({ route, navigation }: ScreenProps<'Complaint'>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnOrder(route.params.id);
  const [ticked, setTicked] = useState<Ticked>({});
  const [faults, setFaults] = useState<Partial<Record<number, LineFault>>>({});
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<PickedFile>();
  const lines = query.data ? unrefundedLines(query.data.items, query.data.refunds) : [];
  const faultOf = (index: number): LineFault => faults[index] ?? 'missing';
  const reported = tickedLines(lines, ticked).map((line) => ({ ...line, fault: faultOf(line.index) }));

  const leaveFreely = useDiscardGuard(text.trim() !== '' || photo !== undefined);
  const attach = useAttachPhoto();
  const send = useComplain({
    inlineError: true,
    // The report stands without its photo, and the ticket offers to add one if this upload fails.
    onSuccess: ({ id }) => {
      if (photo) attach.mutate({ params: { id }, file: photo });
      leaveFreely();
      navigation.replace('Ticket', { id });
    },
  });
  const isOpen = Boolean(query.data?.complainUntil) || send.isPending || send.isSuccess;
  const footer = isOpen && (
    <>
      <ErrorLine error={send.error} />
      <Button
        label={t('refunds.send')}
        amount={reported.length > 0 ? formatMoney(subtotalOf(reported)) : undefined}
        disabled={reported.length === 0}
        busy={send.isPending}
        onPress={() => send.mutate({ params: { id: route.params.id }, body: { lines: reported, text } })}
      />
    </>
  );

  return (
    <Screen title={t('refunds.wrong')} footer={footer}>
      <QueryView query={query}>
        {(order) =>
          isOpen ? (
            <>
              <View>
                <Text variant="heading">{t('refunds.which')}</Text>
                <Text variant="small">
                  {order.restaurant.name} · #{order.code}
                </Text>
              </View>
              <Card bare className="px-3.5 py-1.5">
                <LineChooser
                  lines={lines}
                  ticked={ticked}
                  onChange={setTicked}
                  detailsOf={({ index, name }) => (
                    <View className="flex-row flex-wrap gap-2">
                      {lineFault.options.map((fault) => (
                        <Chip
                          key={fault}
                          label={t(`refunds.fault.${fault}`)}
                          name={`${t(`refunds.fault.${fault}`)}: ${name}`}
                          selected={faultOf(index) === fault}
                          onPress={() => setFaults({ ...faults, [index]: fault })}
                        />
                      ))}
                    </View>
                  )}
                />
              </Card>
              {photo ? (
                <ChosenPhoto photo={photo} onRemove={() => setPhoto(undefined)} />
              ) : (
                <PhotoButtons onPick={setPhoto} />
              )}
              <Field
                label={t('refunds.more')}
                multiline
                maxLength={limits.ticketMessageLength}
                value={text}
                onChangeText={setText}
              />
              <ContactWarning text={text} />
              <Footnote icon="lock-closed" text={t('refunds.whoSees')} />
            </>
          ) : (
            <NothingToReport order={order} navigation={navigation} />
          )
        }
      </QueryView>
    </Screen>
  );
}
