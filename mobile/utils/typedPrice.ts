import { parsePrice, writePrice, type PriceFault } from '@moto/contract/menu-prices';
import { t } from 'i18next';
import { z } from 'zod';
import { currentLanguage } from '@/i18n/language';

/** A field's text as kuruş, or a message that says why it cannot be read. */
export function typedPrice(read: (typed: string) => number | PriceFault = parsePrice): z.ZodType<number, string> {
  return z.string().transform((value, context) => {
    const price = read(value);
    if (typeof price === 'number') return price;
    context.addIssue({ code: 'custom', message: t(`partner.faults.${price}`, { value }) });
    return NaN;
  });
}

export function priceAsTyped(kurus: number): string {
  return writePrice(kurus, currentLanguage() === 'tr' ? ',' : '.');
}
