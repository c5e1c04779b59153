import type { ServerEvent } from '@niblick/domain';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { useSession } from '@/lib/auth/session-context';
import { useDeviceServices } from '@/lib/device/device-services';
import { createRealtimeClient, type RealtimeClient } from '@/lib/realtime/realtime-client';

const RealtimeContext = createContext<RealtimeClient | null>(null);

/** Keeps the session's socket connected while it is mounted. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { apiUrl } = useDeviceServices();
  const { tokens } = useSession();
  const [client] = useState(() => createRealtimeClient(apiUrl, tokens));

  useEffect(() => {
    client.start();
    return client.stop;
  }, [client]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtime(): RealtimeClient {
  const client = use(RealtimeContext);
  if (client === null) {
    throw new Error('useRealtime must be called inside RealtimeProvider');
  }
  return client;
}

/** Calls the latest `listener` with every server event while the component is mounted. */
export function useServerEvents(listener: (event: ServerEvent) => void): void {
  const client = useRealtime();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => client.subscribe((event) => handleEvent(event)), [client]);
}
