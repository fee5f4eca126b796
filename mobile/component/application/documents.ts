import type { Application, DriverDocument, Requirement } from '@moto/contract/applications';
import type { DocumentType } from '@moto/contract/driving';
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

/** A replacement stands in for the document that it replaces. */
export function latestDocuments({ documents }: Application): Map<DocumentType, DriverDocument> {
  return new Map(documents.map((document) => [document.type, document]));
}

/** Those that are rejected, expired or about to expire, with no replacement sent yet. */
export function documentsToRenew(application: Application): DriverDocument[] {
  return [...latestDocuments(application).values()].filter((each) => !['ok', 'pending'].includes(stateOf(each)));
}

/** "Renew: Traffic insurance". */
export function renewalLine(due: DriverDocument[]): string {
  return t('application.renew', { names: requirementNames(due.map(({ type }) => type)) });
}

export function documentChip(document: DriverDocument): { label: string; tone: StatusTone; icon: IconName } {
  const state = stateOf(document);
  return { ...chips[state], label: t(`application.state.${state}`) };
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
