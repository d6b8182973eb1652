import { PlaceScreen } from '../../features/place/PlaceScreen';
import { TodayScreen } from '../../features/today/TodayScreen';
import type { ScreenTable } from '../screenTable';

export const today: ScreenTable = { Today: TodayScreen, Place: PlaceScreen };
