import type { Stores } from '../../stores/createStores';
import type { Transfer } from '../../stores/transferStore';
import type { Run } from '../../types/race';

export type OnProgress = (share: number) => void;

/** Does the work unless the run is already on its way, and shows it wherever the run is open. */
export async function transferRun(
  { transfers }: Stores,
  run: Run,
  to: Transfer['to'],
  work: (onProgress: OnProgress) => Promise<void>,
): Promise<void> {
  if (transfers.getState().byRunId[run.id]) return;
  const show = (transfer: Transfer | undefined) =>
    transfers.setState(({ byRunId }) => ({ byRunId: { ...byRunId, [run.id]: transfer } }));

  show({ to, percent: 0 });
  try {
    await work((share) => show({ to, percent: Math.floor(share * 100) }));
  } finally {
    show(undefined);
  }
}
