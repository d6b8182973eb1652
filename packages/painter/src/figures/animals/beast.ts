import type { Random } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { stand, type StandingFigure } from '../standing';
import { GRAZING_BUFFALO, HERD_BOY } from './buffalo';
import { DONKEY_RIDER, PACK_DONKEY } from './donkey';

const BEASTS = {
  herdBoy: HERD_BOY,
  grazingBuffalo: GRAZING_BUFFALO,
  donkeyRider: DONKEY_RIDER,
  packDonkey: PACK_DONKEY,
};

/** A buffalo's size is its length. A donkey takes the size of the people beside it. */
export interface Beast extends ElementBase<'beast'>, StandingFigure {
  form: keyof typeof BEASTS;
}

export function paintBeast(sheet: Sheet, beast: Beast, random: Random): void {
  stand(sheet, beast, random, BEASTS[beast.form]);
}
