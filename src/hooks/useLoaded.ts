import { useEffect, useState } from 'react';

type Loaded<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Loads something of a run's, once. */
export function useLoaded<Value>(
  load: (runId: string) => Promise<Value>,
  runId: string,
): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' });

  useEffect(() => {
    load(runId).then(
      (value) => setLoaded({ status: 'ready', value }),
      () => setLoaded({ status: 'failed' }),
    );
  }, [load, runId]);

  return loaded;
}
