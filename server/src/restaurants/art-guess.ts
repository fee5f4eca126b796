import type { FoodArt } from '@moto/contract/art';
import { searchable } from './searchable';
import { PLAIN_ART } from './tables';

/** Folded beginnings of words. The form of a dish comes before what is in it: a chicken wrap is a wrap. */
const clues: Partial<Record<FoodArt, string>> = {
  'pot-of-food': 'corba|soup|ezogelin|iskembe|beyran|guvec|kuru fasulye|nohut',
  burrito: 'durum|wrap|tantuni',
  hamburger: '\\w*burger',
  pizza: 'pizza|lahmacun',
  flatbread: 'pide|gozleme|lavas',
  'green-salad': 'salata|salad|piyaz',
  sandwich: 'tost|sandvic|sandwich|kumru|\\w+ ekmek',
  spaghetti: 'makarna|spag|penne|noodle',
  dumpling: 'manti',
  pie: 'baklava|kunefe|kadayif|bore[kg]|katmer|pogaca',
  custard: 'sutlac|kazandibi|muhallebi|puding|asure',
  shortcake: 'kek|cake|cheesecake|pasta|trilece|tiramisu|sufle|tatli|dessert',
  'ice-cream': 'dondurma|ice cream',
  waffle: 'waffle',
  cookie: 'kurabiye|cookie',
  croissant: 'kruvasan|croissant',
  bagel: 'simit|acma',
  'hot-beverage': 'kahve|coffee|latte|espresso|americano|cappuccino|mocha|salep',
  teapot: 'cay|tea\\b|ihlamur',
  'glass-of-milk': 'ayran|sut\\b|milk',
  'tropical-drink': 'salgam|limonata|lemonade|\\w+ suyu|juice',
  'cup-with-straw': 'kola|cola|gazoz|soda|su\\b|water|icecek|drink',
  'french-fries': 'patates|fries',
  'cooked-rice': 'pilav|rice',
  cooking: 'yumurta|menemen|omlet|kahvalti|egg|breakfast',
  fish: 'bali[kg]|hamsi|levrek|cipura|somon|fish',
  falafel: 'kofte|falafel',
  'poultry-leg': 'tavuk|kanat|pilic|chicken',
  'stuffed-flatbread': 'doner',
  'meat-on-bone': 'keba[pb]|iskender|izgara|pirzola|sis\\b|steak|grill',
};
const patterns = Object.entries(clues).map(([art, words]) => ({
  art: art as FoodArt,
  pattern: new RegExp(`\\b(?:${words})`),
}));

function artFor(text: string): FoodArt | undefined {
  const words = searchable(text);
  return patterns.find(({ pattern }) => pattern.test(words))?.art;
}

/** A fitting illustration for a new dish, so that an imported menu is not a column of empty plates. */
export function guessArt({ name, section }: { name: string; section: string }): FoodArt {
  return artFor(name) ?? artFor(section) ?? PLAIN_ART;
}
