import { limits } from '@moto/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, SearchField, type EmptyProps } from '@/component/common';
import { useDebounced } from '@/utils/useDebounced';
import { useWide } from '@/utils/useWide';

interface Filters<Filter> {
  query: { filter: Filter | undefined; q: string };
  controls: ReactElement;
  /** The two parts of `controls`, for a screen that puts something between them. */
  searchField: ReactElement;
  chips: ReactElement;
  /** What an empty list says while something is typed. */
  noMatch: EmptyProps | undefined;
}

/** A queue's search field and filter chips. It starts on the first filter. */
export function useQueueFilters<Filter extends string>(
  searchLabel: string,
  options: readonly Filter[],
  wordFor: (filter: Filter) => string,
): Filters<Filter> {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(options[0]);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const choices = (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
      {options.map((each) => (
        <Chip key={each} label={wordFor(each)} selected={each === filter} onPress={() => setFilter(each)} />
      ))}
    </View>
  );
  const searchField = (
    <SearchField label={searchLabel} maxLength={limits.searchLength} value={typed} onChangeText={setTyped} />
  );
  // A mouse cannot swipe, so on a desktop the chips wrap.
  const chips = useWide() ? choices : <ChipRow>{choices}</ChipRow>;
  const controls = (
    <View className="gap-2">
      {searchField}
      {chips}
    </View>
  );
  const noMatch = { art: 'search', title: t('agent.noMatch'), body: t('agent.noMatchBody') } as const;
  return { query: { filter, q }, controls, searchField, chips, noMatch: q ? noMatch : undefined };
}
