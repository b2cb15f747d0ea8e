import { useEffect } from 'react';
import type { PalmGuardProps } from './contracts';
import { guardControls } from './domControls';

export function PalmGuard({ contacts, children }: PalmGuardProps) {
  useEffect(() => {
    const listening = new AbortController();
    guardControls(contacts, listening.signal);
    return () => listening.abort();
  }, [contacts]);
  return children;
}
