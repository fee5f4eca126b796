import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuImport } from '@/component/restaurants/importing/MenuImport';
import type { ScreenProps } from '@/services/navigation';
import { DeskScreen } from '../DeskScreen';
import { menuFileSender, useDeskRestaurant } from './queries';

export default function LoadMenuScreen({ route: { params }, navigation }: ScreenProps<'LoadMenu'>): ReactNode {
  const { t } = useTranslation();
  const name = useDeskRestaurant(params.id).data?.name;
  return (
    <MenuImport
      Frame={DeskScreen}
      title={name ?? t('agent.restaurants.loadMenu')}
      send={menuFileSender(params.id)}
      onImported={() => navigation.popTo('DeskRestaurants', params)}
    />
  );
}
