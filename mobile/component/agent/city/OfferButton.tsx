import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ErrorLine, ListRow, NumberPlate, QueryView, Sheet } from '@/component/common';
import { showToast } from '@/services/toast';
import { formatDistance } from '@/utils/format';
import { useCandidates, useOfferJob } from './queries';

function CourierSheet({ jobId, onClose }: { jobId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const candidates = useCandidates(jobId);
  const offer = useOfferJob({
    inlineError: true,
    onSuccess: () => {
      onClose();
      showToast({ title: t('agent.city.offered'), tone: 'success' });
    },
  });
  return (
    <Sheet title={t('agent.city.offer')} onClose={onClose} footer={<ErrorLine error={offer.error} />}>
      <QueryView query={candidates}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              art="scooter"
              title={t('agent.city.noCandidates')}
              action={{ label: t('common.retry'), onPress: () => void candidates.refetch() }}
            />
          ) : (
            items.map(({ id, firstName, plate, busy, distanceM }) => (
              <ListRow
                key={id}
                leading={<Avatar name={firstName} size={44} />}
                title={firstName ?? t('agent.noName')}
                subtitle={`${t(`agent.city.legend.${busy ? 'busy' : 'free'}`)} · ${formatDistance(distanceM)}`}
                trailing={plate ? <NumberPlate plate={plate} /> : null}
                onPress={() => offer.mutate({ params: { id: jobId }, body: { courierId: id } })}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}

export function OfferButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button small icon="scooter" label={t('agent.city.offer')} onPress={() => setChoosing(true)} />
      {choosing && <CourierSheet jobId={jobId} onClose={() => setChoosing(false)} />}
    </>
  );
}
