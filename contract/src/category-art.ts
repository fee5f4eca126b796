import type { FoodArt } from './art';
import type { Category } from './restaurants';

export const categoryArt: Record<Category, FoodArt> = {
  kebab: 'burrito',
  coffee: 'hot-beverage',
  burger: 'hamburger',
  pide: 'flatbread',
  pizza: 'pizza',
  home_cooking: 'pot-of-food',
  breakfast: 'cooking',
  seafood: 'fish',
  dessert: 'shortcake',
  healthy: 'green-salad',
};
