import { create } from 'zustand';

export type ToastOptions = {
  tone?: 'info' | 'success' | 'error';
  /** A bold first line, such as the sender of a message. */
  title?: string;
  onPress?: () => void;
};

export type Toast = ToastOptions & { id: number; message: string };

type ScreenHeader = { height: number };

type ToastState = {
  toast: Toast | null;
  /** In the order in which the hosts were mounted. */
  hostIds: string[];
  /** The header of the focused screen, if it has one. */
  header: ScreenHeader | null;
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [], header: null }));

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

/** Positions toasts below `header`. Returns the function that unregisters it. */
export function registerScreenHeader(header: ScreenHeader): () => void {
  useToastStore.setState({ header });
  return () => {
    // The next screen can register before the previous one unregisters.
    if (useToastStore.getState().header === header) useToastStore.setState({ header: null });
  };
}
