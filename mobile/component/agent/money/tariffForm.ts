import { parsePrice } from '@moto/contract/menu-prices';
import { tariff, type Tariff } from '@moto/contract/tariff';
import { t } from 'i18next';
import { z } from 'zod';
import { typedDate } from '@/component/application/typed';
import { readTime, writeTime } from '@/utils/clockTime';
import { formatMoney, formatNumber } from '@/utils/format';
import { priceAsTyped, typedPrice } from '@/utils/typedPrice';

type Figure = Exclude<keyof Tariff, 'cardAtDoor'>;
type Setting = Tariff[keyof Tariff];
/** The fields that the manager has typed in. All others follow the tariff in force, so a stale form changes none of them. */
export type TypedTariff = Partial<Record<Figure | 'date' | 'time', string>>;

export const figureGroups = [
  ['orders', ['deliveryFeeKurus', 'freeDeliveryFromKurus', 'minimumOrderKurus', 'commissionPercent']],
  ['couriers', ['courierPayKurus', 'courierPerKmKurus']],
  ['rides', ['fareBaseKurus', 'farePerKmKurus', 'farePerMinuteKurus', 'minimumFareKurus', 'fareSharePercent']],
  ['cash', ['firstCashOrderKurus', 'largestCashOrderKurus', 'driverCashCeilingKurus']],
  ['service', ['serviceName']],
] as const;
const figures: Figure[] = figureGroups.flatMap(([, members]) => members);

/** Turkey keeps one offset all year. */
const CITY_OFFSET = '+03:00';

export const unitOf = (figure: keyof Tariff): '₺' | '%' | undefined =>
  figure === 'serviceName' ? undefined : figure.endsWith('Percent') ? '%' : '₺';

export function asTyped(figure: Figure, value: string | number): string {
  return typeof value === 'string' ? value : priceAsTyped(unitOf(figure) === '%' ? value * 100 : value);
}

export function formatFigure(figure: keyof Tariff, value: Setting): string {
  if (typeof value === 'boolean') return t(value ? 'tariff.on' : 'tariff.off');
  if (typeof value === 'string') return value;
  return unitOf(figure) === '%'
    ? t('tariff.percent', { value: formatNumber(value, value % 1 ? 2 : 0) })
    : formatMoney(value);
}

/** In the form's order. */
export function changedFigures(changes: Partial<Tariff>): [keyof Tariff, Setting][] {
  return [...figures, 'cardAtDoor' as const].flatMap((figure): [keyof Tariff, Setting][] =>
    changes[figure] === undefined ? [] : [[figure, changes[figure]]],
  );
}

/** A percentage has two decimals, so it is read as a price is. */
export const typedPercent = z.string().transform((typed) => Number(parsePrice(typed.replace('%', ''))) / 100);

const reader = (figure: Figure): z.ZodType<string | number, string> =>
  figure === 'serviceName'
    ? tariff.shape[figure]
    : (unitOf(figure) === '%' ? typedPercent : typedPrice()).pipe(tariff.shape[figure]);

interface ReadTariff {
  changes: Partial<Tariff>;
  startsAt: string | undefined;
  errors: TypedTariff;
}

export function readTariff(current: Tariff, typed: TypedTariff, later: boolean): ReadTariff {
  const errors: TypedTariff = {};
  function read<Value>(field: keyof TypedTariff, schema: z.ZodType<Value, string>): Value | undefined {
    const text = typed[field] ?? '';
    const { data, error } = schema.safeParse(text, {
      error: ({ code }) => t(code === 'too_big' ? 'tariff.tooHigh' : 'common.invalid'),
    });
    if (error) errors[field] = text.trim() ? error.issues[0]?.message : t('common.required');
    return data;
  }
  const edited = figures
    .filter((figure) => figure in typed)
    .map((figure) => [figure, read(figure, reader(figure))] as const);
  const changes = Object.fromEntries(
    edited.filter(([figure, value]) => value !== undefined && value !== current[figure]),
  );
  const time = z
    .string()
    .transform((text) => writeTime(readTime(text)))
    .pipe(z.iso.time());
  const startsAt = later ? `${read('date', typedDate) ?? ''}T${read('time', time) ?? ''}:00${CITY_OFFSET}` : undefined;
  return { changes, startsAt, errors };
}
