import type { OrderLine, RestaurantOrder } from '@moto/contract/orders';
import { t } from 'i18next';
import { optionsByGroup } from '@/component/food/wording';
import { currentLanguage } from '@/i18n/language';
import { formatMoment, formatTime } from '@/utils/format';
import { markup, type Markup } from '@/utils/markup';
import { orderSummary } from '../wording';

export const TICKET_WIDTH_MM = 80;

function line(item: OrderLine): Markup {
  return markup`<tr>
    <th>${item.qty}×</th>
    <td>
      <h2>${item.nameSnapshot}</h2>
      ${item.section && markup`<small>${item.section}</small>`}
      ${optionsByGroup(item).map((words) => markup`<p>${words}</p>`)}
      ${item.note && markup`<p class="note">${item.note}</p>`}
    </td>
  </tr>`;
}

/** It is made from the kitchen's own view, which holds nothing of the customer. Thermal heads print 72 mm, in black alone. */
export function kitchenTicket(order: RestaurantOrder, restaurantName: string): Markup {
  const { code, createdAt, deliverAt, foodDueAt, note, noCutlery } = order;
  return markup`<!doctype html>
  <html lang="${currentLanguage()}">
    <meta charset="utf-8">
    <title>#${code}</title>
    <style>
      @page { margin: 0; }
      * { margin: 0; box-sizing: border-box; }
      body { width: ${TICKET_WIDTH_MM}mm; padding: 4mm 5mm 8mm; font: 11pt/1.3 Roboto, system-ui, sans-serif; overflow-wrap: anywhere; }
      header, footer { text-align: center; }
      h1 { font-size: 38pt; line-height: 1.15; }
      h2, th { font-size: 13pt; }
      table { width: 100%; margin: 3mm 0; border-collapse: collapse; border-block: 2px solid; }
      tr { break-inside: avoid; }
      tr + tr { border-top: 1px dashed; }
      th, td { padding: 2mm 0; vertical-align: top; text-align: left; }
      th { width: 11mm; }
      .note { margin: 1.5mm 0; padding: 1mm 2mm; border: 2px solid; font-weight: bold; white-space: pre-line; }
    </style>
    <header>
      <b>${restaurantName}</b>
      <h1>#${code}</h1>
      ${foodDueAt && markup`<h2>${t('partner.ticket.due', { time: formatTime(foodDueAt) })}</h2>`}
      ${deliverAt && markup`<p><b>${t('history.orderedFor')}: ${formatMoment(deliverAt)}</b></p>`}
      <p>${t('food.statuses.placed')}: ${formatMoment(createdAt)}</p>
    </header>
    <table>${order.items.filter(({ removed }) => !removed).map(line)}</table>
    ${note && markup`<p class="note">${note}</p>`}
    ${noCutlery && markup`<p class="note">${t('partner.board.noCutlery')}</p>`}
    <footer>${orderSummary(order)}</footer>
  </html>`;
}
