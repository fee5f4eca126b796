import { repricing } from '@moto/contract/menu-editing';
import { repriced, roundingSteps } from '@moto/contract/menu-prices';
import type { OwnMenu } from '@moto/contract/partner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  ErrorLine,
  Field,
  Segmented,
  Sheet,
  SwitchRow,
  Text,
  ValueRow,
} from '@/component/common';
import { isRefusal } from '@/services/attempts';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { useRepriceMenu } from '../queries';
import { sectionWords } from '../wording';
import { sectionsOf } from './sections';

const EXAMPLES = 3;
const directions = ['raise', 'lower'] as const;

/** "12,5", "%12.5" and "12.5 %" are all the same. */
function readPercent(typed: string): number {
  const figure = typed.replace('%', '').replace(',', '.').trim();
  return /^\d+(\.\d{1,2})?$/.test(figure) ? Number(figure) : NaN;
}

export function RepriceSheet({ menu, onClose }: { menu: OwnMenu; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<(typeof directions)[number]>('raise');
  const [typed, setTyped] = useState('');
  const [section, setSection] = useState<string>();
  const [stepKurus, setStep] = useState<(typeof roundingSteps)[number]>(50);
  const [withOptions, setWithOptions] = useState(true);
  // The version that was on screen at the first try. A refetch after a lost answer must not arm a second change.
  const [version, setVersion] = useState<number>();
  const apply = useRepriceMenu({
    inlineError: true,
    onSuccess: ({ changed }) => {
      showToast({ title: t('partner.reprice.done', { count: changed }), tone: 'success' });
      onClose();
    },
    onError: (error, { body }) => setVersion(isRefusal(error) ? undefined : body.version),
  });

  const percent = readPercent(typed) * (direction === 'raise' ? 1 : -1);
  const change = repricing.safeParse({
    percent,
    stepKurus,
    section,
    withOptions,
    version: version ?? menu.version,
  }).data;
  const dishes = menu.items.filter((dish) => dish.section === (section ?? dish.section));
  const footer = (
    <>
      <ErrorLine error={apply.error} />
      <Button
        label={t('partner.reprice.apply', { count: dishes.length })}
        disabled={!change?.percent}
        busy={apply.isPending}
        onPress={() => change && apply.mutate({ body: change })}
      />
    </>
  );
  return (
    <Sheet title={t('partner.reprice.title')} onClose={onClose} footer={footer}>
      <Segmented
        tabs={directions.map((key) => ({ key, label: t(`partner.reprice.${key}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <Field
        label={t('partner.reprice.percent')}
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
        trailing={<Text>%</Text>}
        error={typed && !change ? t('partner.reprice.badPercent') : undefined}
      />
      <ChipRow>
        {[undefined, ...sectionsOf(menu.items)].map((each, index) => (
          <Chip
            key={index}
            label={each === undefined ? t('partner.reprice.wholeMenu') : sectionWords(each)}
            selected={each === section}
            onPress={() => setSection(each)}
          />
        ))}
      </ChipRow>
      <Text variant="label">{t('partner.reprice.rounding')}</Text>
      <ChipRow>
        {roundingSteps.map((step) => (
          <Chip key={step} label={formatMoney(step)} selected={step === stepKurus} onPress={() => setStep(step)} />
        ))}
      </ChipRow>
      <SwitchRow label={t('partner.reprice.withOptions')} value={withOptions} onChange={setWithOptions} />
      <Card tone="wash" className="gap-1.5">
        {dishes.slice(0, EXAMPLES).map(({ id, name, priceKurus }) => (
          <ValueRow
            key={id}
            label={name}
            value={[priceKurus, ...(change ? [repriced(priceKurus, change)] : [])].map(formatMoney).join(' → ')}
          />
        ))}
      </Card>
    </Sheet>
  );
}
