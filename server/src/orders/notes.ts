import type { OrderLine } from '@moto/contract/orders';
import type { Platform } from '../platform/platform';
import type { Order } from './tables';

/** Moves the order's note and its lines' notes into one sealed value. */
export function sealNotes(s: Platform, note: string, items: OrderLine[]): Pick<Order, 'items' | 'notes'> {
  const lines = items.map((line) => line.note);
  return {
    items: items.map((line, noteIndex) => (line.note ? { ...line, note: '', noteIndex } : line)),
    notes: note || lines.some(Boolean) ? s.cipher.seal({ order: note, lines }) : null,
  };
}

export function openNotes(s: Platform, order: Order): { note: string; items: OrderLine[] } {
  const notes = s.cipher.openOrNull(order.notes);
  return {
    note: notes?.order ?? '',
    items: order.items.map(({ noteIndex = -1, ...line }) => ({ ...line, note: notes?.lines[noteIndex] ?? '' })),
  };
}
