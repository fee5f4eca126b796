import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

const SWIPE_PX = 16;

const heightOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.touches[0]?.pageY ?? 0;

interface Props {
  raised: boolean;
  onChange: (raised: boolean) => void;
}

/** A tap or a swipe raises the sheet that follows it. It takes no room: its foot lies over the sheet's edge. */
export function SheetGrip({ raised, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const touchedAt = useRef(0);
  // On a phone, a short swipe also ends as a press, which would undo it.
  const swiped = useRef(false);
  return (
    <View
      className="z-10 -mb-5 -mt-6 web:touch-none self-center"
      onTouchStart={(touch) => {
        touchedAt.current = heightOf(touch);
        swiped.current = false;
      }}
      onTouchMove={(touch) => {
        const moved = heightOf(touch) - touchedAt.current;
        if (Math.abs(moved) <= SWIPE_PX) return;
        swiped.current = true;
        onChange(moved < 0);
      }}
    >
      <Pressable
        role="button"
        aria-label={t(raised ? 'common.collapse' : 'common.expand')}
        onPress={() => {
          if (!swiped.current) onChange(!raised);
          swiped.current = false;
        }}
        className="h-11 w-28 items-center justify-end pb-2 active:opacity-60"
      >
        <View className="h-1 w-10 rounded-full bg-line" />
      </Pressable>
    </View>
  );
}
