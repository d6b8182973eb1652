export interface Foreground {
  /** Tells when the app comes to the front or leaves it. Returns a function that stops listening. */
  onChange(listener: (inFront: boolean) => void): () => void;
}
