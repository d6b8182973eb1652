import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { en } from '../../../locales/en';
import { RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { Gliding } from '../board/Gliding';
import { indices } from '../board/grid';
import { Grounds } from './Grounds';
import { storeyTop, YARD } from './measures';
import { GOAL_POST, ROOF_COUNT, type Yard } from './pagoda';
import { Post } from './Post';
import { Roof } from './Roof';

interface Props {
  yard: Yard;
  size: number;
  onTap: (post: number) => void;
}

export function YardBoard({ yard: { stacks, lifted }, size, onTap }: Props): ReactElement {
  const styles = useStyles();
  const scale = size / YARD.side;

  function drawRoof(roof: number): ReactElement {
    const post = stacks.findIndex((stack) => stack.includes(roof));
    const inAir = post === lifted && stacks[post][0] === roof;
    const beneath = stacks[post].filter((other) => other > roof).length;
    const top = inAir ? YARD.liftedTop : storeyTop(beneath);
    return (
      <Gliding key={roof} x={post * YARD.plotWidth * scale} y={top * scale}>
        <Roof roof={roof} scale={scale} />
      </Gliding>
    );
  }

  return (
    <View style={styles.yard}>
      <Grounds size={size} />
      <View style={styles.posts}>
        {stacks.map((stack, post) => (
          <Tappable
            key={post}
            aria-label={en.games.pagoda.post(post, stack)}
            aria-selected={post === lifted}
            onPress={() => onTap(post)}
          >
            <Post hasFinial={post === GOAL_POST} scale={scale} />
          </Tappable>
        ))}
      </View>
      <View style={styles.overlay}>{indices(ROOF_COUNT).map((index) => drawRoof(index + 1))}</View>
      <View style={[styles.overlay, styles.edge]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  yard: { overflow: 'hidden', borderRadius: RADIUS.large },
  posts: { position: 'absolute', inset: 0, flexDirection: 'row' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  edge: { borderWidth: 1, borderRadius: RADIUS.large, borderColor: palette.line },
}));
