import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The current time, updated at the start of each minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => {
    return focusManager.subscribe((isFocused) => {
      if (isFocused) setNow(new Date());
    });
  }, []);

  return now;
}
