import type { ReportedLine } from '@moto/contract/refunds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, ServerImage, Text } from '@/component/common';
import { formatMoney } from '@/utils/format';

interface Props {
  lines: ReportedLine[];
  photoPath: string | null;
  /** What the reader can do about it. */
  children: ReactNode;
}

/** What a customer reported as missing or wrong, at the head of its ticket. Other tickets have no lines. */
export function ReportedLines({ lines, photoPath, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <Card className="gap-2.5">
      {lines.map(({ name, qty, fault, unitPriceKurus }, index) => (
        <ListRow
          key={index}
          label={t(`refunds.fault.${fault}`)}
          title={`${qty}× ${name}`}
          trailing={<Text>{formatMoney(qty * unitPriceKurus)}</Text>}
        />
      ))}
      {photoPath && (
        <View className="h-56 overflow-hidden rounded-xl bg-field">
          <ServerImage path={photoPath} label={t('refunds.photo')} contentFit="contain" />
        </View>
      )}
      {children}
    </Card>
  );
}
