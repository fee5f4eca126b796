import { createInstance } from 'i18next';
import { resources } from '../../mobile/i18n/resources';

export const languages = ['en', 'tr'] as const;

/** The app's own `t`, for a test that runs in both languages. */
export function textsIn(lng: (typeof languages)[number]) {
  const texts = createInstance();
  void texts.init({ resources, lng, interpolation: { escapeValue: false } });
  return texts.t as (key: string, values?: object) => string;
}
