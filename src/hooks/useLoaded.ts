import { useEffect, useState } from 'react';

type Load<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  load: Load<Value>;
  value?: Value;
  hasFailed?: boolean;
}

/** Runs `load` whenever it changes. Until that ends, the last value stays, marked as stale. */
export function useLoaded<Value>(load: Load<Value>) {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  useEffect(() => {
    const request = new AbortController();
    const show = (next: Outcome<Value>) => request.signal.aborted || setOutcome(next);
    load(request.signal).then(
      (value) => show({ load, value }),
      () => show({ load, hasFailed: true }),
    );
    return () => request.abort();
  }, [load]);
  return {
    value: outcome?.value,
    hasFailed: !!outcome?.hasFailed,
    isStale: outcome?.load !== load,
  };
}
