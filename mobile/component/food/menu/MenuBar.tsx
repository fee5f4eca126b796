import { limits } from '@moto/contract/limits';
import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, HEADER_HEIGHT, IconButton, LinkButton, SearchField } from '@/component/common';
import { FavouriteButton } from '../FavouriteButton';

interface Props {
  restaurant: Restaurant;
  /** Null while the search is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
  /** Until then the bar floats on the cover. */
  pastCover: boolean;
  /** The section tabs, once they have scrolled up to the bar. */
  tabs: ReactNode;
}

export function MenuBar({ restaurant, search, onSearch, pastCover, tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const solid = search !== null || pastCover;
  const actions = (
    <>
      {!solid && <FavouriteButton restaurant={restaurant} />}
      <IconButton
        icon="search"
        tone={solid ? 'mist' : 'white'}
        label={t('food.menu.search')}
        onPress={() => onSearch('')}
      />
    </>
  );
  return (
    <View
      pointerEvents={solid ? 'auto' : 'box-none'}
      className={`absolute inset-x-0 top-0 ${solid ? 'bg-white' : 'bg-transparent'}`}
      style={{ paddingTop: top }}
    >
      {search === null ? (
        <Header over={!solid} title={solid ? restaurant.name : undefined} right={actions} />
      ) : (
        <View className="flex-row items-center gap-3 px-5" style={{ minHeight: HEADER_HEIGHT }}>
          <SearchField
            autoFocus
            label={t('food.menu.search')}
            value={search}
            maxLength={limits.searchLength}
            onChangeText={onSearch}
            className="flex-1"
          />
          <LinkButton label={t('common.cancel')} onPress={() => onSearch(null)} />
        </View>
      )}
      {tabs}
    </View>
  );
}
