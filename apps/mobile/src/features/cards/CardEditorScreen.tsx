import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { optionsOf } from '../../components/controls/fieldProps';
import { Segmented } from '../../components/controls/Segmented';
import { useLeaveGuard } from '../../components/dialogs/useLeaveGuard';
import { faultResolver } from '../../components/editors/faults';
import { Notice } from '../../components/page/Notice';
import { Inset, Page } from '../../components/page/Page';
import { LookChoices } from '../../components/painting/LookChoices';
import { Group } from '../../components/rows/Group';
import { TextRow } from '../../components/rows/TextRow';
import { useTask, type Task } from '../../components/tasks/useTask';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import type { Bytes } from '../../services/bytes';
import { useStores, useTable } from '../../state/useStores';
import { SPACE } from '../../theme/tokens';
import { saveCard, shareCard } from './cardActions';
import { CardFace } from './CardFace';
import { paintingsOnOffer } from './cardRules';
import { CardStage } from './CardStage';
import { greetingFault, tidyGreeting } from './greeting';
import { PaintingStrip } from './PaintingStrip';
import { usePicture } from './usePicture';

/** One panel shows at a time, so that the card stays in view while it changes. */
const PANELS = ['painting', 'look', 'greeting'] as const;
const PANEL_OPTIONS = optionsOf(PANELS, en.cards.panels);

type Panel = (typeof PANELS)[number];

const resolver = faultResolver<{ text: string }>(({ text }) => ({ text: greetingFault(text) }));

export function CardEditorScreen({ navigation }: ScreenProps<'CardEditor'>): ReactElement {
  const stores = useStores();
  const { photos, files } = stores.services;
  const paintingIds = paintingsOnOffer(useTable('sightings'));
  const picture = usePicture(paintingIds[0]);
  const { paintingId, look } = picture;
  const [panel, setPanel] = useState<Panel>('painting');
  const [cardView, setCardView] = useState<View | null>(null);
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { text: en.cards.firstGreeting },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { value: typed, onChange: setTyped } = field;
  const leave = useLeaveGuard(fieldState.isDirty);
  const saving = useTask(() => en.cards.saveFailed);
  const sharing = useTask(() => en.cards.shareFailed);
  const failure = saving.failure ?? sharing.failure;

  function capturing(task: Task, send: (jpeg: Bytes, text: string) => Promise<void>): () => void {
    return handleSubmit(
      ({ text }) =>
        task.run(async () => {
          if (cardView) await send(await photos.capture(cardView), tidyGreeting(text));
        }),
      () => setPanel('greeting'),
    );
  }

  const share = capturing(sharing, (jpeg) => shareCard(files, jpeg));
  const save = capturing(saving, async (jpeg, text) => {
    await saveCard(stores, { paintingId, text }, jpeg);
    if (navigation.isFocused()) leave();
  });

  const panels: Record<Panel, ReactElement> = {
    painting: (
      <PaintingStrip
        label={en.cards.panels.painting}
        paintingIds={paintingIds}
        look={look}
        value={paintingId}
        onChange={(chosen) => picture.change({ paintingId: chosen })}
      />
    ),
    look: (
      <View style={styles.looks}>
        <LookChoices value={look} onChange={(chosen) => picture.change({ look: chosen })} />
      </View>
    ),
    greeting: (
      <TextRow
        multiline
        label={en.cards.greeting}
        value={typed}
        onChange={setTyped}
        error={fieldState.error?.message}
      />
    ),
  };

  return (
    <Page
      title={en.cards.editorTitle}
      right={
        <Button
          look="plain"
          label={en.common.save}
          disabled={!picture.shown || saving.busy}
          onPress={save}
        />
      }
      footer={failure ? <Notice message={failure} /> : null}
    >
      <CardStage cardRef={setCardView}>
        <CardFace picture={picture} greeting={tidyGreeting(typed)} />
      </CardStage>
      <Inset>
        <Segmented
          label={en.cards.panel}
          options={PANEL_OPTIONS}
          value={panel}
          onChange={setPanel}
        />
      </Inset>
      <Group>{panels[panel]}</Group>
      <Inset>
        <Button
          icon={Share}
          label={en.cards.share}
          disabled={!picture.shown}
          busy={sharing.busy}
          onPress={share}
        />
      </Inset>
    </Page>
  );
}

const styles = StyleSheet.create({
  looks: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
