import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Header, type HeaderProps } from './Header';

/** The main action, pinned under the content and clear of the home bar. Without children, just that clearance. */
export function Footer({ children }: { children?: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!children) return <View style={{ height: bottom }} />;
  return (
    <View className="gap-2.5 bg-white px-5 pt-3" style={{ paddingBottom: Math.max(bottom, 16) }}>
      {children}
    </View>
  );
}

interface Props extends HeaderProps {
  /** In place of the usual header. Null for none, and no top inset either. */
  header?: ReactNode;
  /** False hands the children the bare space, for a list or a layout that scrolls itself. */
  scroll?: boolean;
  /** Use all of a tablet's or desktop's width, not a phone-like column. */
  wide?: boolean;
  footer?: ReactNode;
  floating?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen without a map: safe areas, header, padded scrolling content, footer, keyboard. */
export function Screen({ header, scroll = true, wide, footer, floating, children, ...headerProps }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-white" style={{ paddingTop: header === null ? 0 : top }}>
      <AboveKeyboard>
        <View className={`w-full flex-1 self-center ${wide ? '' : 'max-w-[600px]'}`}>
          {header === undefined ? <Header {...headerProps} /> : header}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`grow gap-3 px-5 pt-2 ${floating ? 'pb-24' : 'pb-5'}`}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          <Footer>{footer}</Footer>
          {floating}
        </View>
      </AboveKeyboard>
    </View>
  );
}
