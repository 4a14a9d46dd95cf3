import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

type Show = (
  title: string,
  more?: { body?: string; action?: ToastAction },
) => void;

function showing(type: 'success' | 'error' | 'info'): Show {
  return (title, { body, action } = {}) =>
    Toast.show({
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
