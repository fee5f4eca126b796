import type { Tariff } from '@moto/contract/tariff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  confirm,
  ErrorLine,
  Field,
  QueryView,
  SectionTitle,
  SwitchRow,
  Text,
  type FieldProps,
} from '@/component/common';
import { useDiscardGuard } from '@/component/common/forms';
import { showToast } from '@/services/toast';
import { formatDateTime } from '@/utils/format';
import { DeskScreen } from '../DeskScreen';
import { useChangeTariff, useCurrentTariff } from './queries';
import {
  asTyped,
  changedFigures,
  figureGroups,
  formatFigure,
  readTariff,
  unitOf,
  type TypedTariff,
} from './tariffForm';
import { TariffVersions } from './TariffVersions';

/** Two to a row, where the text is small enough for that. */
function HalfField(props: FieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-w-[40%] grow" style={{ flexBasis: 150 * fontScale }}>
      <Field inputMode="decimal" {...props} />
    </View>
  );
}

function TariffForm({ current }: { current: Tariff }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<TypedTariff>({});
  const [later, setLater] = useState(false);
  const [tried, setTried] = useState(false);
  const [cardAtDoor = current.cardAtDoor, setCardAtDoor] = useState<boolean>();
  const { changes: edited, startsAt, errors } = readTariff(current, typed, later);
  const changes = { ...edited, ...(cardAtDoor !== current.cardAtDoor && { cardAtDoor }) };
  const changed = changedFigures(changes);
  const isValid = Object.keys(errors).length === 0;
  useDiscardGuard(changed.length > 0);
  const save = useChangeTariff({
    inlineError: true,
    onSuccess: () => {
      setTyped({});
      setCardAtDoor(undefined);
      setLater(false);
      setTried(false);
      showToast({ title: t('tariff.saved'), tone: 'success' });
    },
  });

  async function submit(): Promise<void> {
    setTried(true);
    if (!isValid) return;
    const lines = changed.map(
      ([figure, value]) =>
        `${t(`tariff.figure.${figure}`)}: ${formatFigure(figure, current[figure])} → ${formatFigure(figure, value)}`,
    );
    const title = startsAt ? t('tariff.askLater', { when: formatDateTime(startsAt) }) : t('tariff.askNow');
    if (await confirm({ title, body: lines.join('\n'), confirmLabel: t('tariff.change') }))
      save.mutate({ body: { ...changes, startsAt } });
  }

  const bound = (field: keyof TypedTariff, untouched = ''): Partial<FieldProps> => ({
    value: typed[field] ?? untouched,
    onChangeText: (text) => setTyped({ ...typed, [field]: text }),
    error: tried ? errors[field] : undefined,
  });
  const footer = (
    <>
      <ErrorLine error={save.error} message={tried && !isValid ? t('tariff.checkFields') : undefined} />
      <Button
        label={t('common.save')}
        disabled={isValid && changed.length === 0}
        busy={save.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <DeskScreen title={t('agent.section.Tariff')} footer={footer}>
      <TariffVersions started={false} />
      {figureGroups.map(([group, figures]) => (
        <View key={group} className="gap-1.5 pb-2">
          <SectionTitle title={t(`tariff.group.${group}`)} />
          <Text variant="small">{t(`tariff.about.${group}`)}</Text>
          <View className="flex-row flex-wrap gap-3 pt-1">
            {figures.map((figure) => (
              <HalfField
                key={figure}
                {...bound(figure, asTyped(figure, current[figure]))}
                label={t(`tariff.figure.${figure}`)}
                inputMode={unitOf(figure) ? 'decimal' : 'text'}
                leading={unitOf(figure) && <Text color="body">{unitOf(figure)}</Text>}
              />
            ))}
          </View>
        </View>
      ))}
      <SwitchRow
        icon="calculator-outline"
        label={t('tariff.figure.cardAtDoor')}
        hint={t('tariff.about.cardAtDoor')}
        value={cardAtDoor}
        onChange={setCardAtDoor}
      />
      <SwitchRow icon="calendar-outline" label={t('tariff.later')} value={later} onChange={setLater} />
      {later && (
        <View className="flex-row flex-wrap gap-3">
          <HalfField {...bound('date')} label={t('books.date')} placeholder={t('application.dateFormat')} />
          <HalfField {...bound('time')} label={t('agent.drivers.time')} placeholder="05:00" />
        </View>
      )}
      <TariffVersions started />
    </DeskScreen>
  );
}

export default function TariffScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentTariff();
  if (query.data) return <TariffForm current={query.data} />;
  return (
    <DeskScreen title={t('agent.section.Tariff')}>
      <QueryView query={query}>{() => null}</QueryView>
    </DeskScreen>
  );
}
