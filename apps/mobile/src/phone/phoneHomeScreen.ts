import type { HomeScreen } from '../services/homeScreen';

export const phoneHomeScreen: HomeScreen = {};
