import { MINUTE } from '@moto/contract/policy';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/services/clock';
import { useMe } from '@/store/store';
import { formatTime } from '@/utils/format';
import { useNarrow } from '@/utils/useNarrow';

/** Under this width, a part of the day would push the name out of the header. */
const WHOLE_FROM = 350;

function partOfDay(hour: number): 'morning' | 'day' | 'evening' | 'plain' {
  if (hour < 5 || hour >= 23) return 'plain';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

/** "Good evening, Defne", by the city's clock. Of a double name, only the first fits. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const hour = parseInt(formatTime(useNow(5 * MINUTE)), 10);
  const part = useNarrow(WHOLE_FROM) ? 'plain' : partOfDay(hour);
  return t(`home.greeting.${part}`, { name: useMe().firstName?.split(' ')[0] });
}
