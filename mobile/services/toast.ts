import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorMessage } from './errors';

export interface Notice {
  title: string;
  body?: string;
  tone?: 'info' | 'success' | 'error';
  /** Runs when the notice is tapped. */
  open?: () => void;
}

export function showToast({ title, body, tone = 'info', open }: Notice): void {
  AccessibilityInfo.announceForAccessibility(title);
  Toast.show({
    type: tone,
    text1: title,
    text2: body,
    onPress: () => {
      Toast.hide();
      open?.();
    },
  });
}

export function showError(error: unknown): void {
  showToast({ title: errorMessage(error), tone: 'error' });
}
