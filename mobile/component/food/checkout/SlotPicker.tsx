import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChoiceRow, CountTabs, EmptyState, Footnote, QueryView, Sheet, Skeleton } from '@/component/common';
import { checkoutChanged } from '@/store/basket';
import { useAppDispatch } from '@/store/store';
import { formatDay, formatTime } from '@/utils/format';
import { useLargeText } from '@/utils/useLargeText';
import { useNarrow } from '@/utils/useNarrow';
import { useSlots } from '../queries';
import { etaRange } from '../wording';
import type { Checkout } from './useCheckout';

const FOUR_TIMES_WIDTH = 350;

interface TimesProps {
  times: string[];
  chosen: string | null;
  onChoose: (time: string) => void;
}

function TimesByDay({ times, chosen, onChoose }: TimesProps): ReactNode {
  const [largeText, narrow] = [useLargeText(), useNarrow(FOUR_TIMES_WIDTH)];
  const days = [...new Set(times.map(formatDay))];
  const [wanted, setDay] = useState(chosen && formatDay(chosen));
  const day = days.find((each) => each === wanted) ?? days[0] ?? '';
  return (
    <>
      <CountTabs tabs={days.map((label) => ({ key: label, label }))} value={day} onChange={setDay} />
      <View role="radiogroup" aria-label={day} className="-mx-1 flex-row flex-wrap">
        {times
          .filter((time) => formatDay(time) === day)
          .map((time) => (
            <View key={time} className={`px-1 ${largeText ? 'w-1/2' : narrow ? 'w-1/3' : 'w-1/4'}`}>
              <Chip label={formatTime(time)} selected={time === chosen} onPress={() => onChoose(time)} />
            </View>
          ))}
      </View>
    </>
  );
}

/** A sheet for choosing between now and a quarter of an hour in the next two days. */
export function SlotPicker({ checkout, onClose }: { checkout: Checkout; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { restaurant, today, door, deliverAt } = checkout;
  const slots = useSlots(restaurant.id, door ?? restaurant);
  const choose = (time: string | null): void => {
    dispatch(checkoutChanged({ deliverAt: time }));
    onClose();
  };
  return (
    <Sheet tall title={t('food.later.title')} onClose={onClose} footer={<Footnote text={t('food.later.terms')} />}>
      {today?.open !== false && (
        <ChoiceRow
          kind="radio"
          label={t('food.later.soonest')}
          detail={(today && etaRange(today)) ?? undefined}
          checked={deliverAt === null}
          onPress={() => choose(null)}
        />
      )}
      <QueryView query={slots} skeleton={<Skeleton rows={5} height={44} />}>
        {({ items }) =>
          items.length > 0 ? (
            <TimesByDay times={items.map((slot) => slot.deliverAt)} chosen={deliverAt} onChoose={choose} />
          ) : (
            <EmptyState art="hourglass" title={t('food.later.none')} body={t('food.later.noneBody')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
