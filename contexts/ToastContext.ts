import { createContext, use } from 'react';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'queued' | 'error';
}

type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider');
  return showToast;
}
