import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

type Show = (
  title: string,
  more?: { body?: string; action?: ToastAction },
) => void;

let onScreen: ToastShowParams | null = null;

function show(params: ToastShowParams): void {
  onScreen = params;
  AccessibilityInfo.announceForAccessibility(
    [params.text1, params.text2].filter(Boolean).join('. '),
  );
  Toast.show({
    ...params,
    onHide: () => {
      if (onScreen === params) onScreen = null;
    },
  });
}

/** A sheet has its own host, so "Saved" would otherwise close with the sheet. */
export function passToastOn(): void {
  if (onScreen) show(onScreen);
}

export function clearToasts(): void {
  if (onScreen) Toast.hide();
  onScreen = null;
}

function showing(type: 'success' | 'error' | 'info'): Show {
  return (title, { body, action } = {}) =>
    show({
      type,
      text1: title,
      text2: body,
      props: { action },
      visibilityTime: action || type === 'error' ? 6000 : 2500,
    });
}

export const toast = {
  success: showing('success'),
  error: showing('error'),
  info: showing('info'),
};
