import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  isError?: boolean;
}

/** Shown when the phone cannot open a link, so that the user can copy what the link held. */
export interface CopyPrompt {
  title: string;
  explanation: string;
  values: { text: string; copyLabel: string }[];
}

export interface OverlayState {
  toast: ToastMessage | null;
  copyPrompt: CopyPrompt | null;
  showToast: (toast: ToastMessage) => void;
  hideToast: () => void;
  showCopyPrompt: (copyPrompt: CopyPrompt) => void;
  hideCopyPrompt: () => void;
}

export function createOverlayStore() {
  return createStore<OverlayState>(set => ({
    toast: null,
    copyPrompt: null,
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: null }),
    showCopyPrompt: copyPrompt => set({ copyPrompt }),
    hideCopyPrompt: () => set({ copyPrompt: null }),
  }));
}
