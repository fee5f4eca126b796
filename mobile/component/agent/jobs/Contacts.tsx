import type { DeskJob } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, Text } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useContactParty } from '../queries';

const icons = { customer: 'person-outline', driver: 'scooter', restaurant: 'restaurant-outline' } as const;

/** Each side leads to a case with that person, which has the thread and the masked call. */
export function Contacts({ job: { id, contacts } }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const contact = useContactParty({
    onSuccess: (ticket) => goTo('Escalations', { id: ticket.id }),
  });
  if (contacts.length === 0) return null;
  return (
    <Card className="gap-1">
      <Text variant="label">{t('agent.jobs.contact')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {contacts.map((to) => (
          <Chip
            key={to}
            icon={icons[to]}
            label={t(`agent.role.${to}`)}
            name={`${t('agent.jobs.contact')}: ${t(`agent.role.${to}`)}`}
            onPress={() => contact.mutate({ params: { id }, body: { to } })}
          />
        ))}
      </View>
    </Card>
  );
}
