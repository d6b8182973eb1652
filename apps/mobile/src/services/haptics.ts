export interface Haptics {
  tick(): void;
  thud(): void;
}
