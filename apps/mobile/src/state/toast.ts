import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Controls at the bottom of the window, which a toast must not cover. */
interface ToastAnchor {
  height: number;
}

export interface ToastState {
  toast: Toast | null;
  anchors: ToastAnchor[];
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  /** Returns a function that removes `anchor`. */
  addAnchor: (anchor: ToastAnchor) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toast: null,
    anchors: [],
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
    addAnchor: (anchor) => {
      setState(({ anchors }) => ({ anchors: [...anchors, anchor] }));
      return () =>
        setState(({ anchors }) => ({ anchors: anchors.filter((other) => other !== anchor) }));
    },
  }));
}
