import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkButton, SectionTitle, Text } from '@/component/common';
import { SortButton } from './SortButton';
import type { RestaurantList } from './useRestaurantList';

export function ListTitle({ filters, change, narrowed, restaurants, fromLastVisit }: RestaurantList): ReactNode {
  const { t } = useTranslation();
  if (fromLastVisit.length > 0) {
    // It is as tall as the sort button, so that the list stays put when that takes its place.
    const updating = (
      <View className="min-h-11 justify-center">
        <Text variant="small">{t('food.list.updating')}</Text>
      </View>
    );
    return <SectionTitle title={t('food.list.lastVisit')} trailing={updating} />;
  }
  const shelfTitle = filters.shelf === 'later' ? 'food.later.shelfTitle' : 'food.list.open';
  const noneOpen = !narrowed && restaurants.data?.length === 0;
  return (
    <SectionTitle
      title={t(filters.text.trim() ? 'food.list.results' : shelfTitle)}
      trailing={
        noneOpen ? (
          <LinkButton label={t('food.later.shelf')} onPress={() => change({ shelf: 'later' })} />
        ) : (
          <SortButton filters={filters} change={change} />
        )
      }
    />
  );
}
