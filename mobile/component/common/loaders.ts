// Imported, then exported: Paper's Babel plugin trims only imports.
import { ActivityIndicator } from 'react-native-paper';

export { default as ContentLoader, Rect } from 'react-content-loader/native';
export { ActivityIndicator };
