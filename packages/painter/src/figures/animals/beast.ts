import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { stand, type StandingFigure } from '../standing';
import { DONKEY_RIDER, PACK_DONKEY } from './donkey';
import { HERD_BOY } from './herdBoy';
import { MINNOWS } from './minnows';

const BEASTS = {
  herdBoy: HERD_BOY,
  donkeyRider: DONKEY_RIDER,
  packDonkey: PACK_DONKEY,
  minnows: MINNOWS,
};

/** Its size is its length, except that a donkey takes the size of the people beside it. */
export interface Beast extends ElementBase<'beast'>, StandingFigure {
  form: keyof typeof BEASTS;
}

export function paintBeast(sheet: Sheet, beast: Beast, random: Random): void {
  stand(sheet, beast, random, BEASTS[beast.form]);
}
