import type { DeskRestaurant } from '@moto/contract/desk-restaurants';
import { percent } from '@moto/contract/tariff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, ErrorLine, LinkButton, ListRow, Sheet, Text } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { formatFigure, typedPercent } from '../money/tariffForm';
import { useChangeRestaurant } from './queries';

const commissionForm = z.object({ commissionPercent: typedPercent.pipe(percent) });

function CommissionSheet({ restaurant, onClose }: { restaurant: DeskRestaurant; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const params = { id: restaurant.id };
  const { control, handleSubmit } = useSchemaForm(commissionForm, {
    commissionPercent: String(restaurant.commissionPercent ?? ''),
  });
  const change = useChangeRestaurant({ inlineError: true, onSuccess: onClose });
  const footer = (
    <>
      <ErrorLine error={change.error} />
      <Button
        label={t('common.save')}
        busy={change.isPending}
        onPress={handleSubmit((body) => change.mutate({ params, body }))}
      />
    </>
  );
  return (
    <Sheet title={t('agent.restaurants.commission.title')} onClose={onClose} footer={footer}>
      <FormField
        control={control}
        name="commissionPercent"
        label={t('agent.restaurants.commission.own')}
        hint={t('agent.restaurants.commission.hint')}
        inputMode="decimal"
        leading={<Text variant="strong">%</Text>}
      />
      {restaurant.commissionPercent !== null && (
        <LinkButton
          label={t('agent.restaurants.commission.useTariff')}
          onPress={() => change.mutate({ params, body: { commissionPercent: null } })}
        />
      )}
    </Sheet>
  );
}

export function Commission({ restaurant }: { restaurant: DeskRestaurant }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const own = restaurant.commissionPercent;
  return (
    <Card>
      <ListRow
        icon="pricetags-outline"
        title={t('agent.restaurants.commission.title')}
        subtitle={own === null ? t('agent.restaurants.commission.tariff') : formatFigure('commissionPercent', own)}
        onPress={() => setEditing(true)}
      />
      {editing && <CommissionSheet restaurant={restaurant} onClose={() => setEditing(false)} />}
    </Card>
  );
}
