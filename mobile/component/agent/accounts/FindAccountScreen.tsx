import { phoneInput, type FoundAccount } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, confirm, LinkButton, ListRow } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { errorMessage } from '@/services/errors';
import { goTo } from '@/services/navigation';
import { formatDate } from '@/utils/format';
import { NumberMove } from '../privacy/NumberMove';
import { useChangeAccountStanding, useFindAccount, useRestoreAccount } from '../queries';
import { AccountCard } from './AccountCard';
import { phoneField, ToolScreen } from './ToolScreen';

/** With the number that found it, since the field may have been typed over. */
type Found = FoundAccount & { body: { phone: string } };

export default function FindAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(phoneInput, { phone: '' });
  const [found, setFound] = useState<Found>();
  const onSuccess = (answer: FoundAccount, { body }: Pick<Found, 'body'>): void =>
    setFound({ ...answer, body: { phone: body.phone } });
  const find = useFindAccount({
    inlineError: true,
    onSuccess,
    onError: () => setFound(undefined),
  });
  const handBack = useRestoreAccount({ onSuccess });
  const standing = useChangeAccountStanding({ inlineError: true, onSuccess });
  const search = handleSubmit((body) => find.mutate({ body }));

  async function askToHandBack({ body }: Found): Promise<void> {
    const question = { title: t('agent.find.askHandBack'), body: t('agent.find.handBackEffect') };
    if (await confirm({ ...question, confirmLabel: t('agent.find.handBack'), danger: true })) handBack.mutate({ body });
  }

  return (
    <ToolScreen title={t('agent.section.FindAccount')} art="search" intro={t('agent.find.intro')}>
      <FormField
        {...phoneField}
        control={control}
        name="phone"
        label={t('agent.find.phone')}
        error={find.error ? errorMessage(find.error) : undefined}
        onSubmitEditing={() => void search()}
      />
      <Button label={t('agent.find.submit')} busy={find.isPending} onPress={search} />
      {found?.former && (
        <Banner
          icon="swap-horizontal"
          title={t('agent.find.former', { name: found.former.firstName ?? t('agent.noName') })}
          body={t('agent.find.lastSeen', { date: formatDate(found.former.lastSeenAt) })}
          trailing={<LinkButton label={t('agent.find.handBack')} onPress={() => askToHandBack(found)} />}
        />
      )}
      {found?.restaurants.map(({ id, name }) => (
        <Card key={id} onPress={() => goTo('DeskRestaurants', { id })}>
          <ListRow icon="restaurant-outline" label={t('agent.role.restaurant')} title={name} />
        </Card>
      ))}
      {found?.account && (
        <AccountCard
          account={found.account}
          onChangeStanding={(change) => standing.mutateAsync({ body: { ...found.body, ...change } })}
        />
      )}
      {found?.account && (
        <NumberMove
          phone={found.body.phone}
          movesAt={found.account.numberMovesAt}
          onChanged={() => find.mutate({ body: found.body })}
        />
      )}
      {found?.account === null && found.restaurants.length === 0 && (
        <Banner tone="neutral" icon="help-circle" title={t('agent.find.none')} />
      )}
    </ToolScreen>
  );
}
