import type { Seller } from '@moto/contract/legal';
import type { CustomerOrder } from '@moto/contract/orders';
import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, LinkButton, QueryView, Sheet, Text, ValueRow } from '@/component/common';
import { LegalWording } from '@/component/privacy/LegalWording';
import { useLegalVersions, useOrderPrecontract, useSeller } from '@/component/privacy/queries';
import { formatMoney } from '@/utils/format';
import { Totals } from './Totals';

interface Sale {
  lines: { nameSnapshot: string; options: { name: string }[]; qty: number; unitPriceKurus: number }[];
  amounts: Parameters<typeof Totals>[0]['amounts'];
}

export function sellerDetails({ legalName, address, taxNumber }: Seller): string[] {
  return [legalName, address, taxNumber && translate('legal.taxNumber', { number: taxNumber })].filter(Boolean);
}

function Information({
  seller,
  version,
  lines,
  amounts,
}: Sale & { seller: Seller; version: number | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-1">
        <Text variant="label">{t('legal.seller')}</Text>
        <Text variant="strong">{seller.name}</Text>
        <Text variant="small">{sellerDetails(seller).join('\n') || t('legal.noSellerDetails')}</Text>
      </Card>
      <Card className="gap-2">
        {lines.map(({ nameSnapshot, options, qty, unitPriceKurus }, index) => (
          <ValueRow
            key={index}
            label={[`${qty} × ${nameSnapshot}`, ...options.map(({ name }) => name)].join(', ')}
            value={formatMoney(qty * unitPriceKurus)}
          />
        ))}
        <Divider />
        <Totals amounts={amounts} />
      </Card>
      <LegalWording kind="precontract" version={version} />
    </>
  );
}

export function BasketPrecontract({ restaurantId, ...sale }: Sale & { restaurantId: string }): ReactNode {
  const version = useLegalVersions()?.precontract;
  return (
    <QueryView query={useSeller(restaurantId)}>
      {(seller) => <Information {...sale} seller={seller} version={version} />}
    </QueryView>
  );
}

export function OrderPrecontract({ order }: { order: CustomerOrder }): ReactNode {
  const lines = order.items.filter((line) => !line.removed);
  return (
    <QueryView query={useOrderPrecontract(order.id)}>
      {(terms) => <Information {...terms} lines={lines} amounts={order} />}
    </QueryView>
  );
}

/** Its children are mounted, and so fetched, only once it is opened. */
export function PrecontractLink({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('legal.kinds.precontract');
  return (
    <>
      <LinkButton icon="document-text-outline" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={title} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}
