import { deskTexts } from '../../../mobile/i18n/deskTexts';
import { resources } from '../../../mobile/i18n/resources';

function pairs(en: any, tr: any): [en: string, tr: string][] {
  return typeof en === 'string' ? [[en, tr]] : Object.keys(en).flatMap((key) => pairs(en[key], tr[key]));
}

const texts = [...pairs(resources.en.translation, resources.tr.translation), ...pairs(deskTexts.en, deskTexts.tr)];

/** The Turkish name of a button that stops.ts names in English. What is not one of our texts stays as it is. */
export function inTurkish(name: string | RegExp): string | RegExp {
  const [, turkish] = texts.find(([en]) => (typeof name === 'string' ? en === name : name.test(en))) ?? [];
  return turkish?.split('{{')[0] || name;
}
