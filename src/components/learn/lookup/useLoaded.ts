import { useEffect, useState } from 'react';

export interface Loading {
  failed: boolean;
  retry: () => void;
}

/** A part of the book that is read only once it is `wanted`. */
export function useLoaded<Value>(load: () => Promise<Value>, wanted = true) {
  const [{ value, failed }, setState] = useState<{ value?: Value; failed: boolean }>({
    failed: false,
  });
  useEffect(() => {
    if (!wanted || failed) return;
    load().then(
      (value) => setState({ value, failed: false }),
      () => setState({ failed: true }),
    );
  }, [load, wanted, failed]);
  const loading: Loading = { failed, retry: () => setState({ failed: false }) };
  return [value, loading] as const;
}
