import type { Random } from '@mistleaf/almanac/chance/random';

import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { stand, type StandingFigure } from '../standing';
import { LISTENER, SCHOLAR, WALKER, ZITHER_PLAYER } from './scholars';
import { ATTENDANT, BANK_ANGLER, MONK, PORTER, TEA_PICKER } from './workers';

const PEOPLE = {
  scholar: SCHOLAR,
  walker: WALKER,
  attendant: ATTENDANT,
  zitherPlayer: ZITHER_PLAYER,
  listener: LISTENER,
  angler: BANK_ANGLER,
  porter: PORTER,
  monk: MONK,
  teaPicker: TEA_PICKER,
};

/** Its size is the height of a standing adult, so companions share one size whatever they do. */
export interface Person extends ElementBase<'person'>, StandingFigure {
  form: keyof typeof PEOPLE;
}

export function paintPerson(sheet: Sheet, person: Person, random: Random): void {
  stand(sheet, person, random, PEOPLE[person.form]);
}
