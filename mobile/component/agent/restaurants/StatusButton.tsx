import type { DeskRestaurant } from '@moto/contract/desk-restaurants';
import { limits } from '@moto/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorLine, Field, Sheet, Text } from '@/component/common';
import { useChangeRestaurant } from './queries';

interface Props {
  restaurant: DeskRestaurant;
  flag: 'suspended' | 'closed';
}

function ReasonSheet({ restaurant: { id, name }, flag, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const change = useChangeRestaurant({ inlineError: true, onSuccess: onClose });
  const footer = (
    <>
      <ErrorLine error={change.error} />
      <Button
        variant="danger"
        label={t(`agent.restaurants.${flag}.set`)}
        disabled={!reason.trim()}
        busy={change.isPending}
        onPress={() => change.mutate({ params: { id }, body: { [flag]: true, reason } })}
      />
    </>
  );
  return (
    <Sheet title={t(`agent.restaurants.${flag}.askSet`, { name })} onClose={onClose} footer={footer}>
      <Text color="body">{t('agent.restaurants.hidingEffect')}</Text>
      <Field
        multiline
        label={t('agent.restaurants.reason')}
        hint={t('agent.restaurants.reasonHint')}
        maxLength={limits.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}

/** Suspends or closes a restaurant with a reason, or undoes that. */
export function StatusButton({ restaurant, flag }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, name, [flag]: isSet } = restaurant;
  const [asking, setAsking] = useState(false);
  const change = useChangeRestaurant();
  const label = t(`agent.restaurants.${flag}.${isSet ? 'undo' : 'set'}`);
  async function askToUndo(): Promise<void> {
    if (await confirm({ title: t(`agent.restaurants.${flag}.askUndo`, { name }), confirmLabel: label }))
      change.mutate({ params: { id }, body: { [flag]: false } });
  }
  return (
    <>
      <Button
        small
        variant={isSet ? 'dark' : 'danger'}
        label={label}
        busy={change.isPending}
        onPress={isSet ? askToUndo : () => setAsking(true)}
        className="grow"
      />
      {asking && <ReasonSheet restaurant={restaurant} flag={flag} onClose={() => setAsking(false)} />}
    </>
  );
}
