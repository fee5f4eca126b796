import type { Application, DriverDocument, Requirement } from '@moto/contract/applications';
import { documentType, type DocumentType } from '@moto/contract/driving';
import { DAY } from '@moto/contract/policy';
import { t } from 'i18next';
import type { IconName, StatusTone } from '@/component/common';
import { serverNow } from '@/services/clock';
import { printedDate } from './typed';

const WARN_AHEAD_MS = 30 * DAY;

export const documentIcons: Record<DocumentType, IconName> = {
  licence: 'card-outline',
  registration: 'scooter',
  identity: 'id-card-outline',
  insurance: 'shield-checkmark-outline',
  criminal_record: 'document-text-outline',
};

const chips = {
  pending: { tone: 'brand', icon: 'time-outline' },
  ok: { tone: 'success', icon: 'checkmark-circle' },
  expiring: { tone: 'brand', icon: 'alert-circle-outline' },
  expired: { tone: 'danger', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} satisfies Record<string, { tone: StatusTone; icon: IconName }>;

function stateOf({ status, expired, expiresOn }: DriverDocument): keyof typeof chips {
  if (status === 'rejected') return status;
  if (expired) return 'expired';
  return status === 'ok' && expiresOn && Date.parse(expiresOn) - serverNow() < WARN_AHEAD_MS ? 'expiring' : status;
}

/** The accepted document of a type stands for it while it is valid. A replacement beside it is its `renewal`. */
export function documentsOfType(
  { documents }: Application,
  type: DocumentType,
): Partial<Record<'current' | 'renewal', DriverDocument>> {
  const all = documents.filter((each) => each.type === type);
  const latest = all.at(-1);
  const current = all.find(isValid) ?? latest;
  return { current, renewal: latest === current ? undefined : latest };
}

function isValid({ status, expired }: DriverDocument): boolean {
  return status === 'ok' && !expired;
}

/**
 * The types to send again, leaving out any whose replacement is being checked. While some are not valid it names only
 * those, since they are why the driver cannot work. Otherwise it names those about to expire.
 */
export function documentsToRenew({ documents }: Application): DocumentType[] {
  const has = (type: DocumentType, test: (document: DriverDocument) => boolean): boolean =>
    documents.some((each) => each.type === type && test(each));
  const invalid = documentType.options.filter((type) => !has(type, isValid));
  const expiring = documentType.options.filter((type) => has(type, (each) => stateOf(each) === 'expiring'));
  return (invalid.length > 0 ? invalid : expiring).filter((type) => !has(type, (each) => stateOf(each) === 'pending'));
}

/** "Renew: Traffic insurance". */
export function renewalLine(due: DocumentType[]): string {
  return t('application.renew', { names: requirementNames(due) });
}

interface StateChip {
  label: string;
  tone: StatusTone;
  icon: IconName;
}

export function stateChip(state: keyof typeof chips): StateChip {
  return { ...chips[state], label: t(`application.state.${state}`) };
}

export function documentChip(document: DriverDocument): StateChip {
  return stateChip(stateOf(document));
}

export function documentLine({ note, expiresOn, hasPhoto, type }: DriverDocument): string | undefined {
  if (note) return note;
  if (expiresOn) return t('application.validUntil', { date: printedDate(expiresOn) });
  return type === 'criminal_record' && !hasPhoto ? t('application.scanErased') : undefined;
}

/** "Criminal record, Plate". */
export function requirementNames(missing: Requirement[]): string {
  return missing.map((each) => t(`application.requirement.${each}`)).join(', ');
}

/** Short enough for a footer. The list above it marks them all. */
export function missingLine(missing: Requirement[]): string {
  const [names, more] = [requirementNames(missing.slice(0, 2)), missing.length - 2];
  return more > 0 ? t('application.stillMissingMore', { names, more }) : t('application.stillMissing', { names });
}
