import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, floating } from '@/component/common';
import { Marker } from '@/component/map';

export function RestaurantMarker({ restaurant }: { restaurant: CustomerOrder['restaurant'] }): ReactNode {
  return (
    <Marker at={restaurant}>
      <View className="rounded-full bg-white p-1.5" style={floating}>
        <Art name={restaurant.art} size={26} />
      </View>
    </Marker>
  );
}
