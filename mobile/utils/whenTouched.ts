import type { ViewProps } from 'react-native';

/** Props for a view that notices any touch or click within it, and leaves it to whatever was pressed. */
export function whenTouched(notice: () => void): ViewProps {
  return {
    onStartShouldSetResponderCapture: () => {
      notice();
      return false;
    },
  };
}
