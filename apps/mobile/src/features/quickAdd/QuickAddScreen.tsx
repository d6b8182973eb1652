import { dayPart } from '@mistleaf/almanac/days/wallClock';
import { blankEventDraft, eventFrom } from '@mistleaf/almanac/events/eventDraft';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { TimingRows } from '../../components/editors/TimingRows';
import { TitleRow } from '../../components/editors/TitleRow';
import { useEditor } from '../../components/editors/useEditor';
import { Page } from '../../components/Page';
import { Group } from '../../components/rows/Group';
import { TextRow } from '../../components/rows/TextRow';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import { useRecords, useServices } from '../../state/useStores';
import { Examples } from './Examples';
import { quickDraftOf, quickFaults, withText, type QuickDraft } from './quickDraft';

export function QuickAddScreen({ navigation }: ScreenProps<'QuickAdd'>): ReactElement {
  const records = useRecords();
  const { clock, newId } = useServices();
  const [opened] = useState(() => quickDraftOf('', clock.now()));
  const editor = useEditor(opened, quickFaults);
  const { draft, change, errorOf, placeOf, scrollRef, submit, finish } = editor;
  const isBlank = draft.text.trim() === '';

  function type(text: string): void {
    change(withText(draft, text, clock.now()));
  }

  function saveValid({ title, timing }: QuickDraft): void {
    finish(() => {
      records.put('events', eventFrom({ ...blankEventDraft(timing), title }, newId(), clock.now()));
      navigation.navigate('DayList', { day: dayPart(timing.start) });
    });
  }

  return (
    <Page
      title={en.quickAdd.title}
      right={<Button look="plain" label={en.common.save} onPress={() => submit(saveValid)} />}
      scrollRef={scrollRef}
    >
      <Group>
        <TextRow
          label={en.quickAdd.field}
          placeholder={en.quickAdd.placeholder}
          value={draft.text}
          error={isBlank ? errorOf('title') : undefined}
          onChange={type}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submit(saveValid)}
        />
      </Group>
      {isBlank ? (
        <Examples onPick={type} />
      ) : (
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
              onChange={(timing) => change({ timing })}
            />
          </Group>
        </View>
      )}
    </Page>
  );
}
