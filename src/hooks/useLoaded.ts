import { useEffect, useState } from 'react';
import { useServices } from './useServices';
import { useSlice } from './useSlice';

type Loaded<Value> =
  { status: 'loading' | 'unsaved' | 'failed' } | { status: 'ready'; value: Value };

/** Loads something of a run's, as soon as all of the run is saved. */
export function useLoaded<Value>(
  load: (runId: string) => Promise<Value>,
  runId: string,
): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' });
  const isUnsaved = useSlice(useServices().stores.saves, ({ unsavedRaceIds }) =>
    unsavedRaceIds.includes(runId),
  );

  useEffect(() => {
    if (isUnsaved) return;
    load(runId).then(
      (value) => setLoaded({ status: 'ready', value }),
      () => setLoaded({ status: 'failed' }),
    );
  }, [load, runId, isUnsaved]);

  return isUnsaved ? { status: 'unsaved' } : loaded;
}
