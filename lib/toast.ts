import { create } from 'zustand';

export type ToastOptions = {
  tone?: 'info' | 'success' | 'error';
  /** A bold first line, such as the sender of a message. */
  title?: string;
  onPress?: () => void;
};

export type Toast = ToastOptions & { id: number; message: string };

/** `hostIds` is in the order in which the hosts were mounted. */
type ToastState = { toast: Toast | null; hostIds: string[] };

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

let lastToastId = 0;

/** Shows `message` briefly, replacing any visible toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId, message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
