import { dayPart } from '@mistleaf/almanac/days/wallClock';
import type { UnclearDate } from '@mistleaf/almanac/quickAdd/numericDates';
import { SOLAR_REPEATS } from '@mistleaf/almanac/repeats/repeatChoice';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RepeatRows } from '../../components/editors/RepeatRows';
import { TimingRows } from '../../components/editors/TimingRows';
import { TitleRow } from '../../components/editors/TitleRow';
import type { Editor } from '../../components/editors/useEditor';
import { Notice } from '../../components/page/Notice';
import { Group } from '../../components/rows/Group';
import { en } from '../../locales/en';
import { shortDate } from '../../locales/words/dateWords';
import { withAdjustedTiming, type QuickDraft } from './quickDraft';

/** What the text was read as, in fields that can be adjusted. */
export function Preview({ draft, change, errorOf, placeOf }: Editor<QuickDraft>): ReactElement {
  const { unclear, repeat: typedRepeat } = draft.reading;
  return (
    <>
      {unclear ? <Notice message={unclearMessage(unclear)} /> : null}
      <View onLayout={placeOf('timing')}>
        <Group title={en.quickAdd.preview}>
          <TitleRow
            value={draft.title}
            error={errorOf('title')}
            onChange={(title) => change({ title })}
          />
          <TimingRows
            value={draft.timing}
            calendar={null}
            onChange={(timing) => change(withAdjustedTiming(draft, timing))}
          />
        </Group>
      </View>
      {typedRepeat ? (
        <View onLayout={placeOf('repeat')}>
          <Group>
            <RepeatRows
              value={draft.repeat}
              choices={SOLAR_REPEATS}
              firstDay={dayPart(draft.timing.start)}
              error={errorOf('repeat')}
              onChange={(repeat) => change({ repeat })}
            />
          </Group>
        </View>
      ) : null}
    </>
  );
}

function unclearMessage({ words, monthFirst, dayFirst }: UnclearDate): string {
  return en.quickAdd.unclear(words, shortDate(monthFirst), shortDate(dayFirst));
}
