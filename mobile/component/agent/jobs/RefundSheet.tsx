import type { DeskJob } from '@moto/contract/desk';
import { subtotalOf } from '@moto/contract/pricing';
import type { RefundedLine, RefundInput } from '@moto/contract/refunds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorLine, Field, LinkButton, Sheet, Text } from '@/component/common';
import { ChipField } from '@/component/support/ChipField';
import { LineChooser, tickedLines, type Ticked } from '@/component/support/LineChooser';
import { formatMoney } from '@/utils/format';
import { priceAsTyped, typedPrice } from '@/utils/typedPrice';
import { useApplyRemedy } from '../queries';

interface Props {
  job: DeskJob;
  /** What the customer reported. It starts out ticked, and charged to the restaurant. */
  reported?: RefundedLine[];
  onClose: () => void;
}

export function RefundSheet({ job, reported = [], onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<Ticked>(Object.fromEntries(reported.map(({ index, qty }) => [index, qty])));
  const [typed, setTyped] = useState('');
  const [borneBy, setBorneBy] = useState<RefundInput['borneBy']>(reported.length > 0 ? 'restaurant' : 'operator');
  // The server refuses once if another agent has refunded since this sheet opened.
  const [refundedKurus, setRefundedKurus] = useState<number | undefined>(job.refundedKurus);
  const refund = useApplyRemedy({
    inlineError: true,
    onSuccess: onClose,
    onError: ({ code }) => code === 'refunded_meanwhile' && setRefundedKurus(undefined),
  });

  const lines = tickedLines(job.refundableLines, ticked);
  const read = typed.trim() ? typedPrice().safeParse(typed) : undefined;
  const amountKurus = read ? (read.data ?? 0) : subtotalOf(lines);
  const most = t('refunds.most', { amount: formatMoney(job.refundableKurus) });
  const error = read?.error?.issues[0]?.message ?? (amountKurus > job.refundableKurus ? most : undefined);
  const body = { remedy: 'refund', borneBy, refundedKurus, ...(read ? { amountKurus } : { lines }) } as const;

  // A refund is for lines or for an amount, so choosing one clears the other.
  const choose = (nextTicked: Ticked, nextTyped: string): void => {
    setTicked(nextTicked);
    setTyped(nextTyped);
  };

  return (
    <Sheet
      title={t('refunds.title', { code: job.code })}
      onClose={onClose}
      footer={
        <>
          <ErrorLine error={refund.error} />
          <Button
            label={t('agent.jobs.remedy.refund')}
            amount={formatMoney(amountKurus)}
            disabled={amountKurus === 0 || error !== undefined}
            busy={refund.isPending}
            onPress={() => refund.mutate({ params: { id: job.id }, body })}
          />
        </>
      }
    >
      <View>
        <LineChooser lines={job.refundableLines} ticked={ticked} onChange={(next) => choose(next, '')} />
      </View>
      <Field
        label={t(job.refundableLines.length > 0 ? 'refunds.orAmount' : 'refunds.amount')}
        inputMode="decimal"
        hint={most}
        error={error}
        value={typed}
        onChangeText={(text) => choose({}, text)}
        trailing={
          <LinkButton label={t('refunds.everything')} onPress={() => choose({}, priceAsTyped(job.refundableKurus))} />
        }
      />
      {job.kind === 'order' && (
        <ChipField
          label={t('refunds.borneBy')}
          options={['restaurant', 'operator'] as const}
          wordFor={(side) => t(`refunds.bearer.${side}`)}
          value={borneBy}
          onChange={setBorneBy}
        />
      )}
      <Text variant="small">{t(job.paysCash ? 'refunds.effect.cash' : 'refunds.effect.card')}</Text>
    </Sheet>
  );
}
