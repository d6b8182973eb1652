export interface Links {
  /** Tells of the link that launched the app, and of each later one. */
  onOpen(listener: (link: string) => void): () => void;
  /** Opens the phone's settings at this app's permissions. */
  openPermissions(): Promise<void>;
}
