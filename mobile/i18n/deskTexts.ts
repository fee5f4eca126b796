import type { Language } from './language';
import * as city from './texts/agent/city';
import * as drivers from './texts/agent/drivers';
import * as restaurants from './texts/agent/restaurants';
import * as standing from './texts/agent/standing';
import * as team from './texts/agent/team';

const en = { ...team.en, city: city.en, drivers: drivers.en, restaurants: restaurants.en, standing: standing.en };
const tr = { ...team.tr, city: city.tr, drivers: drivers.tr, restaurants: restaurants.tr, standing: standing.tr };

export interface DeskTexts {
  agent: typeof en;
}

/** Only agents' screens use these. They come with the agents' navigator, and stay out of everyone's first download. */
export const deskTexts: Record<Language, DeskTexts> = { en: { agent: en }, tr: { agent: tr } };
