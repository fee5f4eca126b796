import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/component/common';
import { useAddFavourite, useRemoveFavourite } from './queries';

export function FavouriteButton({ restaurant: { id, name, favourite } }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const adding = useAddFavourite();
  const removing = useRemoveFavourite();
  const toggling = favourite ? removing : adding;
  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'danger' : 'white'}
      label={t(favourite ? 'food.unfavourite' : 'food.favourite', { name })}
      disabled={toggling.isPending}
      onPress={() => toggling.mutate({ params: { id } })}
    />
  );
}
