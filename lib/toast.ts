import { create } from 'zustand';

export type ToastOptions = {
  tone?: 'info' | 'success' | 'error';
  /** A bold first line, such as the sender of a message. */
  title?: string;
  onPress?: () => void;
};

export type Toast = ToastOptions & { id: number; message: string };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastToastId = 0;

/** Shows `message` briefly, replacing any visible toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId, message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
