import { createStore } from 'zustand';

/** The last thing that each stand-in was given, by its name in the panel. */
export const reports = createStore<Record<string, string>>(() => ({}));

export function report(standIn: string, line: string): void {
  reports.setState({ [standIn]: line });
}
