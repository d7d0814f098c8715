import type { Bytes, LocalFile } from '../ports';

export interface Reply {
  status: number;
  body: Bytes;
}

export interface Watch {
  signal: AbortSignal;
  /** Tells how many bytes have gone out or come in so far. */
  onProgress: (bytes: number) => void;
}

/** HTTP that tells of its progress. Any status is a reply: a call fails only without one, or when aborted. */
export interface Network {
  get: (url: string, watch: Watch) => Promise<Reply>;
  postJson: (url: string, json: string, watch: Watch) => Promise<Reply>;
  putFile: (url: string, file: LocalFile, watch: Watch) => Promise<Reply>;
}
