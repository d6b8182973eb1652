import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { optionsOf } from '../../../components/controls/fieldProps';
import { Page } from '../../../components/page/Page';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { Group } from '../../../components/rows/Group';
import { TextRow } from '../../../components/rows/TextRow';
import { en } from '../../../locales/en';
import { FactRow } from '../FactRow';
import { readNumber } from '../readNumber';
import { amountLabel, convert, isBelowAbsoluteZero } from './convert';
import { QUANTITIES, UNITS, type Quantity } from './units';

/** No number pad on iOS has a minus. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const words = en.tools.units;

export function UnitConverterScreen(): ReactElement {
  const [quantity, setQuantity] = useState(QUANTITIES[0]);
  const [unit, setUnit] = useState(UNITS[quantity][0]);
  const [typed, setTyped] = useState('1');
  const { value, fault } = readNumber(typed);
  const error = isBelowAbsoluteZero(value ?? 0, unit) ? words.tooCold : fault;
  const otherUnits = UNITS[quantity].filter((other) => other !== unit);

  function choose(chosen: Quantity): void {
    setQuantity(chosen);
    setUnit(UNITS[chosen][0]);
  }

  return (
    <Page title={en.tools.names.UnitConverter}>
      <Group>
        <ChoiceRow
          label={words.quantity}
          options={optionsOf(QUANTITIES, words.quantities)}
          value={quantity}
          onChange={choose}
        />
        <ChoiceRow
          label={words.unit}
          options={UNITS[quantity].map((each) => ({ value: each, label: words.names[each.name] }))}
          value={unit}
          onChange={setUnit}
        />
        <TextRow
          label={words.amount}
          value={typed}
          error={error}
          onChange={setTyped}
          keyboardType={SIGNED_KEYPAD}
          enterKeyHint="done"
          autoCorrect={false}
          selectTextOnFocus
        />
      </Group>
      {value === undefined || error ? null : (
        <Group title={words.equals(amountLabel(value))}>
          {otherUnits.map((other) => (
            <FactRow
              key={other.name}
              label={words.names[other.name]}
              value={amountLabel(convert(value, unit, other))}
            />
          ))}
        </Group>
      )}
    </Page>
  );
}
