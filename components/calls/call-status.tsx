import type { Call } from '@niblick/domain';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { formatElapsedTime } from '@/lib/format/call';
import { useAnnouncement } from '@/lib/use-announcement';

const TICK_INTERVAL_MS = 1000;

function getStatusText({ phase, role }: Call): string {
  if (phase === 'reconnecting') return 'Reconnecting…';
  return role === 'caller' && phase !== 'connecting' ? 'Calling…' : 'Connecting…';
}

export function CallStatus({ call }: { call: Call }): ReactElement {
  if (call.phase === 'active' && call.connectedAt !== undefined) {
    return <CallTimer connectedAt={call.connectedAt} />;
  }
  return <ConnectionStatus text={getStatusText(call)} />;
}

function ConnectionStatus({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <AppText color="onMedia" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
      {text}
    </AppText>
  );
}

function CallTimer({ connectedAt }: { connectedAt: number }): ReactElement {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText
      role="timer"
      color="onMedia"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatElapsedTime(now - connectedAt)}
    </AppText>
  );
}
