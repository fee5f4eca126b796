import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/i18n/language';
import { useCategories } from './queries';

/** Gives a category's name in the app's language, or an empty text until the categories have loaded. */
export function useCategoryName(): (id: string) => string {
  // This redraws the caller when the language changes.
  useTranslation();
  const categories = useCategories().data?.items;
  return (id) => categories?.find((category) => category.id === id)?.names[currentLanguage()] ?? '';
}
