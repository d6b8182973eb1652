export type Entry = [key: string, text: string];

export interface Storage {
  keys(): Promise<readonly string[]>;
  /** Leaves out the keys that hold nothing. */
  read(keys: string[]): Promise<Entry[]>;
  write(entries: Entry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
