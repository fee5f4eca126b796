import { createRequire } from 'node:module';
import { createInstance } from 'i18next';
import type * as desk from '../../mobile/i18n/deskTexts';
import type * as texts from '../../mobile/i18n/resources';

// Playwright compiles the app's files as CommonJS.
const load = createRequire(import.meta.url);
export const { resources } = load('../../mobile/i18n/resources') as typeof texts;
export const { deskTexts } = load('../../mobile/i18n/deskTexts') as typeof desk;

export const languages = ['en', 'tr'] as const;

/** The app's own `t`, for a test that runs in both languages. */
export function textsIn(lng: (typeof languages)[number]) {
  const instance = createInstance();
  void instance.init({ resources, lng, interpolation: { escapeValue: false } });
  return instance.t as (key: string, values?: object) => string;
}
