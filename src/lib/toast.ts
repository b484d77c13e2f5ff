import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: {label: string; onPress(): void};
}

const NOTICE_DURATION_MS = 3000;
const ACTIONABLE_DURATION_MS = 6000;

/** Replaces the current toast. `ToastHost` renders it. */
export function showToast(options: ToastOptions): void {
  const needsResponse = options.action !== undefined || options.tone === 'error';
  Toast.show({
    type: 'notice',
    props: options,
    visibilityTime: needsResponse ? ACTIONABLE_DURATION_MS : NOTICE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}
