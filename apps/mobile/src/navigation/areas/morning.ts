import { AlbumLeafScreen } from '../../features/album/AlbumLeafScreen';
import { AlbumScreen } from '../../features/album/AlbumScreen';
import { CalmScreen } from '../../features/calm/CalmScreen';
import { CharacterScreen } from '../../features/character/CharacterScreen';
import { TermTipsScreen } from '../../features/termTips/TermTipsScreen';
import type { ScreenTable } from '../screenTable';

export const morning: ScreenTable = {
  Calm: CalmScreen,
  Character: CharacterScreen,
  TermTips: TermTipsScreen,
  Album: AlbumScreen,
  AlbumLeaf: AlbumLeafScreen,
};
