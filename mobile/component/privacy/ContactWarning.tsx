import {
  doorWithoutContactDetails,
  withoutContactDetails,
  type DoorText,
  type Reader,
} from '@moto/contract/text-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';

/** A long ticket would push its own field off the screen, so the stretches far from any removal are left out. */
const abridged = (text: string): string =>
  text.replace(/[^•]{200,}/g, (kept) => `${kept.slice(0, 60)} … ${kept.slice(-60)}`);

/** Shows each text that the filter changes, as its reader will get it. */
export function FilterPreview({ typed, filtered }: { typed: string[]; filtered: string[] }): ReactNode {
  const { t } = useTranslation();
  const changed = filtered.filter((text, index) => text !== typed[index]);
  if (changed.length === 0) return null;
  const text = changed.map((each) => `“${abridged(each)}”`).join(', ');
  return (
    <Banner icon="shield-checkmark" title={t('privacy.contact.title')} body={t('privacy.contact.body', { text })} />
  );
}

/** Goes under every field that another user will read. Give it several texts where the server filters each alone. */
export function ContactWarning({ text, reader }: { text: string | string[]; reader?: Reader }): ReactNode {
  const typed = [text].flat().map((each) => each.trim());
  return <FilterPreview typed={typed} filtered={typed.map((each) => withoutContactDetails(each, reader))} />;
}

/** The fields of a door are filtered together. */
export function DoorContactWarning({ door }: { door: DoorText }): ReactNode {
  const typed = [door.text, door.building, door.floor, door.flat, door.note].map((each) => each.trim());
  const [text = '', building = '', floor = '', flat = '', note = ''] = typed;
  const filtered = Object.values(doorWithoutContactDetails({ text, building, floor, flat, note }));
  return <FilterPreview typed={typed} filtered={filtered} />;
}
