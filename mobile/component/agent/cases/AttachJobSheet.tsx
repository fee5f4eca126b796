import type { DeskCase } from '@moto/contract/desk';
import { limits } from '@moto/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ChoiceRow, Divider, ErrorLine, QueryView, SearchField, Sheet } from '@/component/common';
import { tripName } from '@/component/support/wording';
import { formatDateTime } from '@/utils/format';
import { useDebounced } from '@/utils/useDebounced';
import { useAttachableTrips, useAttachJob } from '../queries';

export function AttachJobSheet({
  ticket: { id, trip, category },
  onClose,
}: {
  ticket: DeskCase;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [jobId, setJobId] = useState(trip?.id);
  const [lostItem, setLostItem] = useState(false);
  const trips = useAttachableTrips(id, useDebounced(typed.trim()));
  const attach = useAttachJob({ inlineError: true, onSuccess: onClose });
  return (
    <Sheet
      tall
      title={t('agent.cases.attach')}
      onClose={onClose}
      footer={
        <>
          <ErrorLine error={attach.error} />
          <Button
            label={t('common.save')}
            disabled={!jobId}
            busy={attach.isPending}
            onPress={() => jobId && attach.mutate({ params: { id }, body: { jobId, lostItem } })}
          />
        </>
      }
    >
      <SearchField
        label={t('agent.city.search')}
        maxLength={limits.searchLength}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={trips}>
        {({ items }) =>
          items.length === 0 ? (
            <Banner tone="neutral" icon="help-circle" title={t('agent.cases.noTrips')} />
          ) : (
            <View role="radiogroup">
              {items.map((each) => (
                <ChoiceRow
                  key={each.id}
                  kind="radio"
                  label={`${tripName(each)} · ${formatDateTime(each.createdAt)}`}
                  checked={each.id === jobId}
                  onPress={() => setJobId(each.id)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
      {category !== 'lost_item' && category !== 'safety' && (
        <>
          <Divider />
          <ChoiceRow
            kind="checkbox"
            label={t('agent.cases.aboutLostItem')}
            checked={lostItem}
            onPress={() => setLostItem(!lostItem)}
          />
        </>
      )}
    </Sheet>
  );
}
