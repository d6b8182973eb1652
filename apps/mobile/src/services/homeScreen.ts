export type HomeScreen = object;
