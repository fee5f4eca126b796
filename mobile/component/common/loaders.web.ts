// The phone's loaders ask for the native animation driver, and a browser warns that it has none.
export { default as ContentLoader } from 'react-content-loader';
export { ActivityIndicator } from 'react-native';
export const Rect = 'rect';
