import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Icon, ListRow, QueryView, Sheet } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { useRecentTrips } from './queries';
import { categoryIcons, tripName } from './wording';

interface Props {
  jobId: string | undefined;
  onChange: (jobId: string | undefined) => void;
}

export function TripPicker({ jobId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const trips = useRecentTrips();
  const chosen = trips.data?.items.find(({ id }) => id === jobId);
  const choose = (id?: string): void => {
    onChange(id);
    setChoosing(false);
  };
  return (
    <>
      <Card onPress={() => setChoosing(true)}>
        <ListRow
          icon={chosen ? categoryIcons[chosen.kind] : 'receipt-outline'}
          label={t('support.relatedTrip')}
          title={chosen ? tripName(chosen) : t(jobId ? 'support.earlierTrip' : 'support.noTrip')}
          trailing={<Icon name="chevron-down" size={18} color="hint" />}
        />
      </Card>
      {choosing && (
        <Sheet title={t('support.relatedTrip')} onClose={() => setChoosing(false)}>
          <ChoiceRow kind="radio" label={t('support.noTrip')} checked={!jobId} onPress={() => choose()} />
          <QueryView query={trips}>
            {({ items }) =>
              items.map((trip) => (
                <ChoiceRow
                  key={trip.id}
                  kind="radio"
                  label={tripName(trip)}
                  detail={formatDateTime(trip.createdAt)}
                  checked={trip === chosen}
                  onPress={() => choose(trip.id)}
                />
              ))
            }
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
