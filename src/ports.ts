import type { ComponentType } from 'react';
import type { Matrix } from './domain/plans/geometry';
import type { PageText } from './domain/plans/page-text';
import type { PageSize } from './domain/plans/plan';
import type { Network } from './handover/network';
import type { Background } from './jobs/jobs';
import type { Meter } from './meter/meter';
import type { Camera } from './photos/camera';

/** Everything that the app needs from its platform. A root builds these and mounts `App`. */
export interface Ports {
  openSql: () => Promise<Sql>;
  files: FileStore;
  exchange: FileExchange;
  network: Network;
  meter: Meter;
  camera: Camera;
  planText: PlanTextReader;
  planRenderer: PlanRenderer;
  background: Background;
  newId: () => string;
  /** In lower-case hex. */
  sha256: (bytes: Bytes) => Promise<string>;
  /** Shows a whole PDF with the platform's own viewer. */
  PdfView: ComponentType<{ uri: string; title: string; onError: (error: unknown) => void }>;
  /** Mounted for as long as the app runs, below its screens. */
  companions: ComponentType[];
  /** Further actions on the Orders tab. */
  OrdersActions?: ComponentType;
  config: { version: string; serverUrl: string | null };
}

export type Bytes = Uint8Array<ArrayBuffer>;

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Sql {
  /** Runs several statements that take no parameters. */
  script: (statements: string) => Promise<void>;
  rows: (statement: string, params: SqlValue[]) => Promise<unknown[][]>;
}

/** A file that can be read without a network. Its `uri` holds only while the app runs: never store it. */
export interface LocalFile {
  uri: string;
  name: string;
  size: number;
}

/** The app's own files, in one level of folders: one for each order, and the outbox. */
export interface FileStore {
  /** The file appears whole or not at all. */
  write: (folder: string, name: string, content: Bytes | AsyncIterable<Bytes>) => Promise<LocalFile>;
  find: (folder: string, name: string) => Promise<LocalFile | null>;
  /** Reads a stored or picked file, or the part from `start` up to but without `end`. */
  read: (file: Pick<LocalFile, 'uri'>, range?: { start: number; end: number }) => Promise<Bytes>;
  list: (folder: string) => Promise<string[]>;
  modifiedAt: (folder: string, name: string) => Promise<number>;
  folders: () => Promise<string[]>;
  /** Removes a file or, without a name, the folder. What is not there is no error. */
  remove: (folder: string, name?: string) => Promise<void>;
}

export type FileKind = 'doorList' | 'plan' | 'order';

/** The way in and out for files: the picker, and the share sheet or a download. */
export interface FileExchange {
  /** Null if the user cancels. */
  pick: (kind: FileKind) => Promise<LocalFile | null>;
  share: (file: LocalFile, mimeType: string) => Promise<void>;
  /** Tells of files dropped onto the app, where the platform has that, until the result is called. */
  onDrop?: (listener: (files: LocalFile[]) => void) => () => void;
}

/** Reads a PDF's text, offline and off the UI thread. It fails with `planDamaged` or `planLocked`. */
export interface PlanTextReader {
  pageSizes: (uri: string) => Promise<PageSize[]>;
  readPage: (uri: string, page: number) => Promise<PageText>;
}

/** A part of a page, from 0 to 1 from its displayed top left. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RenderRequest {
  uri: string;
  page: number;
  region: Region;
  widthPx: number;
  format: 'png' | 'jpeg';
  /** Draws all ink in this one colour. */
  tint?: Rgb;
  /** Lays the page over another one, which `region` is then a part of. */
  over?: PageSize & { alignment: Matrix };
}

export type Rgb = readonly [red: number, green: number, blue: number];

export type PictureRequest = Omit<RenderRequest, 'format'>;

/** A picture for `<Image>`. It holds memory until it is released. */
export interface Picture {
  uri: string;
  release: () => void;
}

/** A request whose signal is aborted before its turn fails with `cancelled` and costs nothing. */
export interface PlanRenderer {
  /** An image file's bytes, to be stored. */
  render: (request: RenderRequest, signal?: AbortSignal) => Promise<Bytes>;
  /** An image to be shown at once. */
  picture: (request: PictureRequest, signal?: AbortSignal) => Promise<Picture>;
}
