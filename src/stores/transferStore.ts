import { createStore } from 'zustand/vanilla';

/** A run on its way to a file or to Health. */
export interface Transfer {
  to: 'file' | 'health';
  percent: number;
}

interface TransferState {
  byRunId: Record<string, Transfer | undefined>;
}

export function createTransferStore() {
  return createStore<TransferState>(() => ({ byRunId: {} }));
}
