import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/component/common';
import { useWide } from '@/utils/useWide';
import { SideBar } from './SideBar';

/** A screen of the desk. On a desktop the side bar stands beside it, in place of its back or menu button. */
export function DeskScreen(props: ComponentProps<typeof Screen>): ReactNode {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row bg-white">
      {wide && <SideBar />}
      <Screen {...props} left={wide ? 'none' : props.left} />
    </View>
  );
}
