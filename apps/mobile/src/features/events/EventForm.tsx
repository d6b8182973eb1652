import { dayPart } from '@mistleaf/almanac/days/wallClock';
import { withDateMode, withKind, withTiming } from '@mistleaf/almanac/events/draftChanges';
import { EVENT_KINDS } from '@mistleaf/almanac/events/event';
import type { EventDraft } from '@mistleaf/almanac/events/eventDraft';
import { LUNAR_REPEATS, SOLAR_REPEATS } from '@mistleaf/almanac/repeats/repeatChoice';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { optionsOf } from '../../components/controls/fieldProps';
import { DateModeRow } from '../../components/editors/DateModeRow';
import { EditorPage } from '../../components/editors/EditorPage';
import { RepeatRows } from '../../components/editors/RepeatRows';
import { TimingRows } from '../../components/editors/TimingRows';
import { TitleRow } from '../../components/editors/TitleRow';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { Group } from '../../components/rows/Group';
import { PigmentRow } from '../../components/rows/PigmentRow';
import { TextRow } from '../../components/rows/TextRow';
import { en } from '../../locales/en';
import { AlertRows } from './AlertRows';
import type { EventEdit } from './eventEdit';
import { NextDates } from './NextDates';
import { useEventEditor } from './useEventEditor';

interface Props {
  edit: EventEdit;
  opened: EventDraft;
}

const words = en.editors.event;

export function EventForm({ edit, opened }: Props): ReactElement {
  const { draft, change, errorOf, placeOf, scrollRef, save, remove } = useEventEditor(edit, opened);
  const { saved, lunarCalendar } = edit;
  const isLunar = draft.dateMode === 'lunar';

  return (
    <EditorPage
      title={(saved ? words.editTitles : words.newTitles)[draft.kind]}
      onSave={save}
      deletion={saved && { label: words.delete, onPress: () => remove(saved) }}
      scrollRef={scrollRef}
    >
      <Group>
        <TitleRow
          value={draft.title}
          error={errorOf('title')}
          autoFocus={!saved}
          onChange={(title) => change({ title })}
        />
        <ChoiceRow
          label={words.kind}
          options={optionsOf(EVENT_KINDS, words.kinds)}
          value={draft.kind}
          onChange={(kind) => change(withKind(draft, kind))}
        />
      </Group>
      <View onLayout={placeOf('timing')}>
        <Group footnote={isLunar ? words.lunarNotes[draft.kind] : undefined}>
          <DateModeRow
            value={draft.dateMode}
            error={errorOf('dateMode')}
            onChange={(dateMode) => change(withDateMode(draft, dateMode, opened, lunarCalendar))}
          />
          <TimingRows
            value={draft.timing}
            calendar={isLunar ? lunarCalendar : null}
            onChange={(timing) => change(withTiming(draft, timing, opened, lunarCalendar))}
          />
        </Group>
      </View>
      <View onLayout={placeOf('repeat')}>
        <Group>
          <RepeatRows
            value={draft.repeat}
            choices={isLunar ? LUNAR_REPEATS : SOLAR_REPEATS}
            firstDay={dayPart(draft.timing.start)}
            error={errorOf('repeat')}
            onChange={(repeat) => change({ repeat })}
          />
          <NextDates draft={draft} edit={edit} />
        </Group>
      </View>
      <Group>
        <AlertRows
          label={en.alerts.first}
          value={draft.alert1}
          allDay={draft.timing.allDay}
          onChange={(alert1) => change({ alert1 })}
        />
        <AlertRows
          label={en.alerts.second}
          value={draft.alert2}
          allDay={draft.timing.allDay}
          onChange={(alert2) => change({ alert2 })}
        />
      </Group>
      <View onLayout={placeOf('note')}>
        <Group>
          <PigmentRow value={draft.color} onChange={(color) => change({ color })} />
          <TextRow
            label={words.note}
            value={draft.note}
            error={errorOf('note')}
            multiline
            onChange={(note) => change({ note })}
          />
        </Group>
      </View>
    </EditorPage>
  );
}
