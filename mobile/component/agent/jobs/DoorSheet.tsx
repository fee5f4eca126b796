import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressDetails } from '@/component/addresses/wording';
import { Footnote, ListRow, QueryView, Sheet, Skeleton, Text } from '@/component/common';
import { useJobDoor } from '../queries';

export function DoorSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const door = useJobDoor(id);
  return (
    <Sheet title={t('agent.jobs.door')} onClose={onClose}>
      <QueryView query={door} skeleton={<Skeleton rows={2} height={52} />}>
        {({ pickup, drop }) => (
          <>
            <ListRow icon="navigate" iconTone="brand" label={t('agent.jobs.pickup')} title={pickup} />
            <ListRow
              icon="flag"
              iconTone="dark"
              label={t('agent.jobs.drop')}
              title={drop.text}
              subtitle={addressDetails(drop)}
            />
            {drop.note ? <Text color="body">“{drop.note}”</Text> : null}
          </>
        )}
      </QueryView>
      {!door.error && <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />}
    </Sheet>
  );
}
