import { everyDay, roundTheClock, weeklyHours, type OpeningRange } from '@moto/contract/hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorLine, Footnote, QueryView, SwitchRow } from '@/component/common';
import { useDiscardGuard } from '@/component/common/forms';
import { dayNames } from '@/component/restaurants/hours';
import { goToWorkspace } from '@/services/navigation';
import { EditorScreen } from '../EditorScreen';
import { useOwnRestaurant, useUpdateRestaurant } from '../queries';
import { DayHours } from './DayHours';
import { isRoundTheClock, readWeek, typedWeek, USUAL } from './hours';

function Editor({ saved }: { saved: OpeningRange[] }): ReactNode {
  const { t } = useTranslation();
  const [always, setAlways] = useState(isRoundTheClock(saved));
  const [week, setWeek] = useState(() => typedWeek(always ? everyDay(USUAL.from, USUAL.to) : saved));
  const hours = always ? roundTheClock : readWeek(week);
  const allowLeaving = useDiscardGuard(JSON.stringify(typedWeek(hours)) !== JSON.stringify(typedWeek(saved)));
  const save = useUpdateRestaurant({
    inlineError: true,
    onSuccess: () => {
      allowLeaving();
      goToWorkspace('PartnerSettings');
    },
  });
  const footer = (
    <>
      <ErrorLine error={save.error} />
      <Button
        label={t('common.save')}
        disabled={!weeklyHours.safeParse(hours).success}
        busy={save.isPending}
        onPress={() => save.mutate({ body: { hours } })}
      />
    </>
  );
  return (
    <EditorScreen title={t('partner.hours.title')} footer={footer}>
      <Card tone="wash">
        <SwitchRow label={t('partner.hours.always')} value={always} onChange={setAlways} />
      </Card>
      {!always &&
        dayNames.map((name, day) => {
          const ranges = week[day] ?? [];
          return (
            <DayHours
              key={name}
              day={t(`partner.days.${name}`)}
              ranges={ranges}
              onChange={(changed) => setWeek(week.map((each, at) => (at === day ? changed : each)))}
              onCopy={() => setWeek(week.map(() => ranges))}
            />
          );
        })}
      <Footnote text={t('partner.hours.zone')} />
    </EditorScreen>
  );
}

export default function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant();
  if (restaurant.data) return <Editor saved={restaurant.data.hours} />;
  return (
    <EditorScreen title={t('partner.hours.title')}>
      <QueryView query={restaurant}>{() => null}</QueryView>
    </EditorScreen>
  );
}
