import type { CourierCell } from '@moto/contract/desk-city';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floating, Icon, Text, TIGHT_TEXT_SCALE } from '@/component/common';
import { MapView, Marker } from '@/component/map';

const looks = { free: ['bg-brand', 'ink'], busy: ['bg-ink', 'white'] } as const;
const states = ['free', 'busy'] as const;

function CourierPill({ state, text }: { state: keyof typeof looks; text: string }): ReactNode {
  const [ground, color] = looks[state];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full border-2 border-white px-2 py-1 ${ground}`}
      style={floating}
    >
      <Icon name="scooter" size={16} color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

/** How many couriers are free and busy in each square of the coarse grid. */
export function CourierMap({ cells, className }: { cells: CourierCell[]; className: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className={`overflow-hidden rounded-card ${className}`}>
        <MapView camera={{ fit: cells.map(({ lat, lng }) => ({ lat, lng })) }}>
          {cells.map((cell) => (
            <Marker
              key={`${cell.lat} ${cell.lng} ${cell.free} ${cell.busy}`}
              at={cell}
              name={t('agent.city.cell', { free: cell.free, busy: cell.busy })}
            >
              <View className="flex-row">
                {states.map(
                  (state) => cell[state] > 0 && <CourierPill key={state} state={state} text={String(cell[state])} />,
                )}
              </View>
            </Marker>
          ))}
        </MapView>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {states.map((state) => (
          <View key={state} className="flex-row items-center gap-1.5">
            <View className={`h-3 w-3 rounded-full ${looks[state][0]}`} />
            <Text variant="small">{t(`agent.city.legend.${state}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
