import type { Look } from '@mistleaf/almanac/paintings/look';
import { useState } from 'react';

import type { Subject } from '../../components/painting/Painting';

/** The lunar New Year welcomes spring, and its feast ends under a full moon. */
const FIRST_LOOK: Look = { season: 'spring', condition: 'clear', light: 'day', moonPhase: 180 };

export interface Picture extends Subject {
  /** A painting mounted anew under this key reports when it is shown, however like the last it is. */
  key: string;
  /** Until then, a capture would miss some of the painting's images. */
  shown: boolean;
  markShown: () => void;
  change: (change: Partial<Subject>) => void;
}

/** The painting on a card, and whether it has loaded. */
export function usePicture(firstPaintingId: number): Picture {
  const [subject, setSubject] = useState({ paintingId: firstPaintingId, look: FIRST_LOOK });
  const [shown, setShown] = useState(false);
  const key = JSON.stringify(subject);

  function change(changed: Partial<Subject>): void {
    const next = { ...subject, ...changed };
    if (JSON.stringify(next) === key) return;
    setSubject(next);
    setShown(false);
  }

  return { ...subject, key, shown, markShown: () => setShown(true), change };
}
