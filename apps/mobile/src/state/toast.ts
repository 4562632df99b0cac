import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
  }));
}
