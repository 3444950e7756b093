import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface OpenFile {
  uri: string;
  write: (bytes: Uint8Array) => void;
  close: () => void;
  /** Closes and deletes it. */
  discard: () => void;
}

/** The folder of exported files. */
export interface Files {
  /** Replaces a file of the same name. */
  create: (name: string) => OpenFile;
  deleteAll: () => void;
  /** On the phone's whole disk. */
  freeBytes: () => number;
}

export interface Sharing {
  /** Resolves when the share sheet closes, also if the runner cancels. */
  share: (uri: string, mimeType: string) => Promise<void>;
}

export type ViewRef = RefObject<View | null>;

export interface Snapshots {
  capturePng: (view: ViewRef) => Promise<Uint8Array>;
}
