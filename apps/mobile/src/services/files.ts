import type { Bytes } from './bytes';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

interface PickedFile {
  name: string;
  /** In bytes, so that a huge file can be refused unread. It is 0 if the file's host won't say. */
  size: number;
  read(): Promise<Bytes>;
}

/** Files that leave the app, or come into it, by the user's own hand. */
export interface Files {
  /** Opens the share sheet. It resolves in the same way whether the user sends the file or not. */
  share(file: SharedFile): Promise<void>;
  /** Null if the user picks nothing. */
  pick(): Promise<PickedFile | null>;
}
