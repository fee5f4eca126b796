import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MapLabel } from './Marker';

/** In a lower map the hint would lie under the header. */
const HINT_FROM_HEIGHT = 196;

/** For `MapView`'s `centrePin`. Its tip marks the middle of the map. */
export function CentrePin({ hint }: { hint: string }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View className="w-full flex-1 justify-center" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View className="h-0">
        <View className="absolute inset-x-0 -bottom-0.5 items-center">
          {height >= HINT_FROM_HEIGHT && <MapLabel text={hint} />}
          <View className="mt-1.5 h-11 w-11 items-center justify-center rounded-full border-[3px] border-ink bg-brand">
            <View className="h-3 w-3 rounded-full bg-ink" />
          </View>
          <View className="h-5 w-[3px] bg-ink" />
          <View className="-mt-0.5 h-1 w-3 rounded-full bg-ink/40" />
        </View>
      </View>
    </View>
  );
}
