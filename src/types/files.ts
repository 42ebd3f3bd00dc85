import type { ComponentType, Ref } from 'react';
import type { Unsubscribe } from '../../core/fields';
import type { Grant } from '../../core/media/model';

/** A file on this device. Only the device's `Files` knows what its `uri` means. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface Transfer {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** `library` holds photos and videos. */
export type PickSource = 'library' | 'documents';

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: LocalFile[]): void;
}

/** Downloaded files by name. Each has a local address, which views can show. */
export interface Shelf {
  find(name: string): Promise<string | null>;
  download(name: string, grant: Grant, transfer: Transfer): Promise<string>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export interface Files {
  /** Gives no files if the person cancels. */
  pick(source: PickSource, multiple: boolean): Promise<LocalFile[]>;
  /** Files that are dragged onto the window. */
  watchDrops?(listener: DropListener): Unsubscribe;
  /** Saves bytes where they outlast a restart and a sign-out, and gives their `uri`. */
  keep(id: string, bytes: Uint8Array): Promise<string>;
  /** Frees a kept file, or the app's hold on a picked one. */
  release(uri: string): Promise<void>;
  /** Streams a file to the store. */
  send(uri: string, grant: Grant, transfer: Transfer): Promise<void>;

  /** What was looked at lately. */
  recent: Shelf;
  /** What must open without a network, also after a restart. */
  offline: Shelf;
  /** Takes a `uri` or an address. */
  readBytes(file: string): Promise<Uint8Array>;
  readText(address: string): Promise<string>;
  /** Lets the person save a copy outside the app. Cancelling is no failure. */
  save(address: string, name: string, mime: string): Promise<void>;
  /** Shows a document in the system's viewer or another app. */
  openOutside?(address: string, name: string, mime: string): Promise<void>;
}

export interface PdfViewProps {
  address: string;
  title: string;
  onError(error: unknown): void;
}

export interface PlayerHandle {
  seek(positionMs: number): void;
}

export interface PlayerViewProps {
  ref: Ref<PlayerHandle>;
  /** Gives a current grant, however long the video has been open. One for a local file has no headers. */
  grant(): Promise<Grant>;
  paused: boolean;
  muted: boolean;
  onPosition(positionMs: number): void;
  onWaiting(waiting: boolean): void;
  onEnd(): void;
  onError(error: unknown): void;
}

/** Each fills its parent and brings no controls of the app's. */
export interface Viewers {
  PdfView?: ComponentType<PdfViewProps>;
  PlayerView: ComponentType<PlayerViewProps>;
}
