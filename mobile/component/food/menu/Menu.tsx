import { priceLine } from '@moto/contract/pricing';
import type { MenuItem, RestaurantPage } from '@moto/contract/restaurants';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, HEADER_HEIGHT, SectionTitle } from '@/component/common';
import { goHome } from '@/services/navigation';
import { HiddenDishes } from '../allergens/HiddenDishes';
import { dishesToShow, type MyAllergens } from '../allergens/myAllergens';
import { addToBasket } from '../basket/addToBasket';
import { shownLine } from '../basket/lines';
import { DishRow } from './DishRow';
import { DishSheet } from './DishSheet';
import { MenuBar } from './MenuBar';
import { MostOrdered } from './MostOrdered';
import { RestaurantIntro } from './RestaurantIntro';
import { isSection, menuRows, type MenuRow } from './rows';
import { SectionTabs } from './SectionTabs';
import { TABS_HEIGHT, useMenuScroll } from './useMenuScroll';

const keyOf = (row: MenuRow): string => (isSection(row) ? `section:${row}` : row.id);
const typeOf = (row: MenuRow): string => typeof row;

function NoMenu(): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('food.browse'), onPress: () => goHome('FoodTab') };
  return <EmptyState art="cook" title={t('food.menu.empty')} action={action} />;
}

interface Props {
  restaurant: RestaurantPage;
  /** The dish that a search led to. */
  soughtId: string | undefined;
  allergens: MyAllergens;
}

/** A restaurant's page. Only the dishes in view are drawn, however long the menu. */
export const Menu = memo(function Menu({ restaurant, soughtId, allergens }: Props): ReactNode {
  const { t } = useTranslation();
  const barHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [search, setSearch] = useState<string | null>(null);
  const [openId, setOpenId] = useState(soughtId);
  const menu = useMemo(() => dishesToShow(restaurant.menu, allergens), [restaurant.menu, allergens]);
  const rows = useMemo(() => menuRows(menu, search ?? ''), [menu, search]);
  const list = useRef<FlashListRef<MenuRow>>(null);
  const { pastCover, pinned, section, onScroll, jumpTo } = useMenuScroll(list, rows, barHeight);

  const open = useCallback((item: MenuItem) => setOpenId(item.id), []);
  const addPlain = useCallback(
    (item: MenuItem) => {
      const line = priceLine(item, { menuItemId: item.id, qty: 1, optionIds: [], note: '' });
      if (typeof line === 'string') setOpenId(item.id);
      else void addToBasket(restaurant, shownLine(item, line));
    },
    [restaurant],
  );
  const renderRow = useCallback(
    ({ item: row }: { item: MenuRow }) =>
      isSection(row) ? (
        <View className="px-5 pt-4">
          <SectionTitle title={row} />
        </View>
      ) : (
        <DishRow item={row} onOpen={open} onAdd={addPlain} />
      ),
    [open, addPlain],
  );
  const searchFor = (text: string | null): void => {
    setSearch(text);
    list.current?.scrollToOffset({ offset: 0 });
  };

  const scrollToSought = (): void => {
    const index = rows.findIndex((row) => keyOf(row) === soughtId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };

  const searching = search !== null;
  const opened = restaurant.menu.find(({ id }) => id === openId);
  const sections = rows.filter(isSection);
  const tabs = sections.length > 0 && <SectionTabs sections={sections} value={section} onChange={jumpTo} />;
  const header = searching ? (
    <View style={{ paddingTop: barHeight }}>
      <HiddenDishes menu={restaurant.menu} />
    </View>
  ) : (
    <>
      <RestaurantIntro restaurant={restaurant} />
      <HiddenDishes menu={restaurant.menu} />
      <MostOrdered menu={menu} onOpen={open} onAdd={addPlain} />
      {tabs && <View style={{ height: TABS_HEIGHT }}>{!pinned && tabs}</View>}
    </>
  );
  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          searching ? (
            <EmptyState art="search" title={t('food.menu.noMatch')} />
          ) : restaurant.menu.length === 0 ? (
            <NoMenu />
          ) : null
        }
        onLoad={scrollToSought}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // Not `keyboardDismissMode`: on the web that also fires when the search scrolls the list.
        onScrollBeginDrag={Keyboard.dismiss}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      />
      <MenuBar
        restaurant={restaurant}
        search={search}
        pastCover={pastCover}
        onSearch={searchFor}
        tabs={pinned && !searching && tabs}
      />
      {opened && (
        <DishSheet
          item={opened}
          onDone={async (line) => (await addToBasket(restaurant, line)) && setOpenId(undefined)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
});
