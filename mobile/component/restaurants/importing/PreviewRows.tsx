import type { ImportedDish, ImportReport, RowProblem } from '@moto/contract/menu-editing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, DishPicture, Icon, StatusChip, Text } from '@/component/common';
import { formatMoney, formatNumber } from '@/utils/format';

const grounds = { add: 'bg-success-soft', change: 'bg-brand-soft', keep: 'bg-field', problems: 'bg-danger-soft' };

export function CountTile({ kind, count }: { kind: keyof typeof grounds; count: number }): ReactNode {
  const { t } = useTranslation();
  const label = t(`partner.importing.tiles.${kind}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${count} ${label}`}
      className={`grow rounded-2xl p-2.5 ${grounds[kind]}`}
    >
      <Text variant="title" color={kind === 'problems' && count > 0 ? 'danger-deep' : 'ink'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function HiddenParts({ hidden: { sheets, rows, columns } }: Pick<ImportReport, 'hidden'>): ReactNode {
  const { t } = useTranslation();
  const parts = [
    ...sheets.map((name) => t('partner.importing.hiddenSheet', { name })),
    rows > 0 && t('partner.importing.hiddenRows', { count: rows }),
    columns > 0 && t('partner.importing.hiddenColumns', { count: columns }),
  ].filter(Boolean);
  return parts.length > 0 && <Banner icon="eye-off" title={t('partner.importing.hidden')} body={parts.join(', ')} />;
}

export function ProblemRow({ problem: { sheet, row, name, code, value } }: { problem: RowProblem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="trouble" className="mb-2 flex-row gap-2.5">
      <Icon name="alert-circle" color="danger" />
      <View className="flex-1">
        <Text variant="smallStrong">
          {[sheet, t('partner.importing.row', { row }), name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" color="danger">
          {code === 'price_missing' && !value
            ? t('partner.importing.titleOrDish')
            : t(`partner.faults.${code}`, { value })}
        </Text>
      </View>
    </Card>
  );
}

export function ChangeRow({ dish }: { dish: ImportedDish }): ReactNode {
  const { t } = useTranslation();
  const { row, section, name, action, changes, priceKurus, wasPriceKurus, available } = dish;
  const fields = changes.flatMap((field) => (field === 'priceKurus' ? [] : t(`partner.importing.changed.${field}`)));
  const remarks = [t('partner.importing.row', { row }), section, ...fields, !available && t('partner.menu.offSale')];
  return (
    <View className="flex-row items-center gap-2.5 border-b border-hairline py-2.5">
      <DishPicture picture={dish} size={40} />
      <View className="flex-1">
        <Text variant="smallStrong">{name}</Text>
        <Text variant="caption">{remarks.filter(Boolean).join(' · ')}</Text>
        {dish.lostContactDetails && (
          <Text variant="caption" color="danger">
            {t('partner.importing.lostContactDetails')}
          </Text>
        )}
      </View>
      <View className="items-end">
        {wasPriceKurus !== null && wasPriceKurus !== priceKurus && (
          <Text variant="caption" className="line-through">
            {formatMoney(wasPriceKurus)}
          </Text>
        )}
        <Text variant="smallStrong">{formatMoney(priceKurus)}</Text>
      </View>
      <StatusChip
        tone={action === 'add' ? 'success' : 'brand'}
        label={t(action === 'add' ? 'partner.importing.add' : 'partner.importing.change')}
      />
    </View>
  );
}
