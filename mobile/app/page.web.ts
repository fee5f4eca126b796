import i18next from 'i18next';
import './page.css';

/** Screen readers pronounce by the page's language. */
export function preparePage(): void {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}
