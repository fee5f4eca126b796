export { GestureHandlerRootView as Host } from 'react-native-gesture-handler';
