import { View } from 'react-native';
import type * as Phone from './AboveKeyboard';

/** A browser makes room for its keyboard itself. */
export const AboveKeyboard: typeof Phone.AboveKeyboard = ({ children }) => <View className="flex-1">{children}</View>;
