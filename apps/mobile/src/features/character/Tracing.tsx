import { useState, type ReactElement } from 'react';

import { useAnnouncement } from '../../components/screenReader/useAnnouncement';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useServices } from '../../state/useStores';
import { guidesOf } from './guides';
import { PracticeSquare } from './PracticeSquare';
import { StrokeGuide } from './StrokeGuide';
import { matchesStroke, type Point } from './strokeMatch';
import { TracingPaper } from './TracingPaper';

interface Props {
  glyph: string;
  size: number;
  onFinish: () => void;
}

export function Tracing({ glyph, size, onFinish }: Props): ReactElement {
  const { haptics } = useServices();
  const guides = guidesOf(glyph);
  const [inkedCount, setInkedCount] = useState(0);
  const [misses, setMisses] = useState(0);
  const strokeLabel = en.character.stroke(inkedCount + 1, guides.length);
  useAnnouncement(strokeLabel);

  function inkStroke(): void {
    haptics.tick();
    setMisses(0);
    if (inkedCount + 1 === guides.length) onFinish();
    else setInkedCount(inkedCount + 1);
  }

  function judge(trace: Point[]): void {
    if (matchesStroke(trace, guides[inkedCount])) inkStroke();
    else setMisses(misses + 1);
  }

  return (
    <>
      <PracticeSquare glyph={glyph} size={size} inkedCount={inkedCount}>
        <StrokeGuide key={`${inkedCount} ${misses}`} guide={guides[inkedCount]} size={size} />
        <TracingPaper size={size} onTrace={judge} onWriteForMe={inkStroke} />
      </PracticeSquare>
      <Text variant="title">{strokeLabel}</Text>
      <Text variant="caption" tone="softInk" centered>
        {misses > 0 ? en.character.missed : en.character.follow}
      </Text>
    </>
  );
}
