import { z } from 'zod';
import { byId, instant, queryNumber, text } from './common';
import { asManager, signedIn, type RouteTable } from './route';

export const legalKind = z.enum(['privacy', 'terms', 'precontract']);
export type LegalKind = z.infer<typeof legalKind>;

/** Version 0 is the shipped outline. */
export const legalVersion = z.int().min(0).max(9999);
export const signInVersions = z.object({ privacy: legalVersion, terms: legalVersion });
export type SignInVersions = z.infer<typeof signInVersions>;

const legalVersions = signInVersions.extend({ precontract: legalVersion });
export type LegalVersions = z.infer<typeof legalVersions>;

const legalText = z.object({
  kind: legalKind,
  version: legalVersion,
  en: z.string(),
  tr: z.string(),
  publishedAt: instant.nullable(),
});
export type LegalText = z.infer<typeof legalText>;

/** Both languages at this length fit in one request. */
const wording = text(25_000).min(1);
export const newLegalText = z.object({ en: wording, tr: wording, replaces: legalVersion });
export type NewLegalText = z.infer<typeof newLegalText>;

/** What the operator has not entered is empty. So is a sole trader's tax number, which is their national id number. */
const seller = z.object({ name: z.string(), legalName: z.string(), taxNumber: z.string(), address: z.string() });
export type Seller = z.infer<typeof seller>;

const byKind = z.object({ kind: legalKind });

export const legalRoutes = {
  'GET /legal': {
    summary: 'The versions of the legal texts that are in force',
    roles: 'public',
    response: legalVersions,
  },
  'GET /legal/:kind': {
    summary: 'One version of a legal text in both languages, by default the one in force',
    roles: 'public',
    params: byKind,
    query: z.object({ version: queryNumber(legalVersion).optional() }),
    response: legalText,
  },
  'POST /desk/legal/:kind': {
    ...asManager,
    summary: 'Publish the next version of a legal text',
    params: byKind,
    body: newLegalText,
    response: legalText,
  },
  'GET /restaurants/:id/seller': {
    summary: "A restaurant's legal identity",
    roles: signedIn,
    params: byId,
    response: seller,
  },
  'GET /orders/:id/precontract': {
    summary: 'The seller and the version of the pre-contract information that an order of mine was placed under',
    roles: signedIn,
    params: byId,
    response: z.object({ version: legalVersion, seller }),
  },
} as const satisfies RouteTable;
