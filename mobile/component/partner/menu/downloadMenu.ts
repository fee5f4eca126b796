import { currentLanguage } from '@/i18n/language';
import { download } from '@/services/api';

export function downloadMenu(format: 'xlsx' | 'csv'): Promise<void> {
  return download(`menu.${format}`, 'GET /partner/menu/export', { query: { format, language: currentLanguage() } });
}
