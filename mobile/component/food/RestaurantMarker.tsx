import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, floating } from '@/component/common';
import { Marker } from '@/component/map';

interface Props {
  restaurant: CustomerOrder['restaurant'];
  onPress?: () => void;
}

export function RestaurantMarker({ restaurant, onPress }: Props): ReactNode {
  return (
    <Marker at={restaurant} onPress={onPress}>
      <View className="rounded-full bg-white p-1.5" style={floating}>
        <Art name={restaurant.art} size={26} />
      </View>
    </Marker>
  );
}
