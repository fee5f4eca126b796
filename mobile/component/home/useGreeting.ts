import { MINUTE } from '@moto/contract/policy';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/services/clock';
import { useMe } from '@/store/store';
import { formatTime } from '@/utils/format';

function partOfDay(hour: number): 'morning' | 'day' | 'evening' | 'night' {
  if (hour < 5 || hour >= 23) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

/** "Good evening, Defne", by the city's clock. Of a double name, only the first fits. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const hour = parseInt(formatTime(useNow(5 * MINUTE)), 10);
  return t(`home.greeting.${partOfDay(hour)}`, { name: useMe().firstName?.split(' ')[0] });
}
