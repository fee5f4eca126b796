import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  // KeyboardAvoidingView takes its parent for the top of the screen, which is wrong under the offline banner.
  const measure = (): void => frame.current?.measure((_x, _y, _width, _height, _left, pageY) => setTop(pageY));
  return (
    <View ref={frame} onLayout={measure} className="flex-1">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
