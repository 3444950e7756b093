import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { QueuedEvent } from './analytics';
import type { Position } from './race';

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
}

export interface Sharing {
  /** Resolves when the share sheet closes, also if the runner cancels. */
  share: (uri: string, mimeType: string) => Promise<void>;
}

export type ViewRef = RefObject<View | null>;

export interface Snapshots {
  capturePng: (view: ViewRef) => Promise<Uint8Array>;
}

export interface Uploader {
  /** Rejects unless the events were accepted. */
  upload: (events: QueuedEvent[]) => Promise<void>;
}

export interface RouteProps {
  lines: Position[][];
  start: Position;
  colour: string;
}

/** The devices that show a run or take it off the phone. */
export interface SharingDevices {
  files: Files;
  sharing: Sharing;
  snapshots: Snapshots;
  /** Null in a build with no analytics address. */
  uploader: Uploader | null;
  /** Null where there is no map to draw on. */
  StreetMap: ComponentType<RouteProps> | null;
}
