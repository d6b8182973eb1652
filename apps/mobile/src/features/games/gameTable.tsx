import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';
import type { ComponentType, ReactElement } from 'react';

import { MoonDisc } from '../../components/marks/MoonDisc';
import { StampMark } from '../../components/marks/StampMark';
import { SmallPainting } from '../../components/painting/SmallPainting';
import type { Color } from '../../theme/color';
import { GAME_COLORS } from '../../theme/gameColors';
import { MATERIALS } from '../../theme/materials';
import { FiveStonesScreen } from './fiveStones/FiveStonesScreen';
import { StonePiece } from './fiveStones/StonePiece';
import type { GameId } from './frame/rules';
import { Lantern } from './lanternsOut/Lantern';
import { LanternsOutScreen } from './lanternsOut/LanternsOutScreen';
import { MoonMergeScreen } from './moonMerge/MoonMergeScreen';
import { PagodaScreen } from './pagoda/PagodaScreen';
import { Roof } from './pagoda/Roof';
import { SealPairsScreen } from './sealPairs/SealPairsScreen';
import { SlidingLandscapeScreen } from './slidingLandscape/SlidingLandscapeScreen';
import { TurnOfYearScreen } from './turnOfYear/TurnOfYearScreen';
import { YearWheel } from './turnOfYear/YearWheel';

export const EMBLEM_SIZE = { width: 56, height: 56 };

export interface GameEntry {
  id: GameId;
  Screen: ComponentType;
  /** The hub shows these pieces of the game, on a square of `ground`. */
  emblem: ReactElement;
  ground?: Color;
}

export const GAME_TABLE: GameEntry[] = [
  {
    id: 'sealPairs',
    Screen: SealPairsScreen,
    emblem: <StampMark stampId={6} size={38} color={MATERIALS.sealRed} />,
    ground: MATERIALS.paintingPaper,
  },
  {
    id: 'slidingLandscape',
    Screen: SlidingLandscapeScreen,
    emblem: (
      <SmallPainting
        paintingId={1}
        look={{ season: 'autumn', condition: 'clear', light: 'day', moonPhase: 0 }}
        size={EMBLEM_SIZE}
      />
    ),
  },
  {
    id: 'lanternsOut',
    Screen: LanternsOutScreen,
    emblem: <Lantern lit size={EMBLEM_SIZE.height} />,
    ground: GAME_COLORS.night,
  },
  {
    id: 'moonMerge',
    Screen: MoonMergeScreen,
    emblem: <MoonDisc phase={65} size={38} shade={GAME_COLORS.nightShade} />,
    ground: GAME_COLORS.night,
  },
  {
    id: 'fiveStones',
    Screen: FiveStonesScreen,
    emblem: (
      <>
        <StonePiece stone="black" size={22} />
        <StonePiece stone="white" size={22} />
        <StonePiece stone="white" size={22} />
        <StonePiece stone="black" size={22} />
      </>
    ),
    ground: GAME_COLORS.wood,
  },
  {
    id: 'pagoda',
    Screen: PagodaScreen,
    emblem: (
      <>
        <Roof roof={1} scale={0.47} />
        <Roof roof={2} scale={0.47} />
        <Roof roof={3} scale={0.47} />
      </>
    ),
    ground: MATERIALS.paintingPaper,
  },
  {
    id: 'turnOfYear',
    Screen: TurnOfYearScreen,
    emblem: <YearWheel placed={TERM_LONGITUDES} size={46} />,
  },
];
