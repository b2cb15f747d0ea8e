import { useEffect, useState } from 'react';

type Load<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  load: Load<Value>;
  value?: Value;
  hasFailed?: boolean;
}

/** Runs `load` once `wanted`, and whenever it changes. Meanwhile the last value stays, as stale. */
export function useLoaded<Value>(load: Load<Value>, wanted = true) {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (!wanted) return;
    const request = new AbortController();
    const show = (next: Outcome<Value>) => request.signal.aborted || setOutcome(next);
    load(request.signal).then(
      (value) => show({ load, value }),
      () => show({ load, hasFailed: true }),
    );
    return () => request.abort();
  }, [load, wanted, attempt]);
  return {
    value: outcome?.value,
    hasFailed: !!outcome?.hasFailed,
    isStale: outcome?.load !== load,
    retry() {
      setOutcome(undefined);
      setAttempt(attempt + 1);
    },
  };
}
