import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

interface Props {
  locked: boolean;
  className?: string;
  children: ReactNode;
}

/** While it is locked, a form is dimmed and takes no touch, key or screen reader. */
export function Lockable({ locked, className, children }: Props): ReactNode {
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  // Only the web knows `inert`, which also takes the fields out of the tab order.
  const onWeb = { inert: locked };
  return (
    <View
      {...onWeb}
      aria-hidden={locked}
      collapsable={false}
      pointerEvents={locked ? 'none' : 'auto'}
      className={className}
      style={{ opacity: locked ? 0.6 : 1 }}
    >
      {children}
    </View>
  );
}
