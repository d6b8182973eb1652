import { compareText } from '@mistleaf/almanac/records/compareText';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { deletionQuestion } from '../../components/dialogs/deletionQuestion';
import { useAsk } from '../../components/dialogs/useAsk';
import { EmptyState } from '../../components/page/EmptyState';
import { Notice } from '../../components/page/Notice';
import { FixedPage } from '../../components/page/Page';
import { useTask } from '../../components/tasks/useTask';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import type { Card } from '../../state/card';
import { useStores, useTable } from '../../state/useStores';
import { SPACE } from '../../theme/tokens';
import { deleteCard, shareCard } from './cardActions';
import { SavedCard } from './SavedCard';

export function CardsScreen({ navigation }: ScreenProps<'Cards'>): ReactElement {
  const stores = useStores();
  const { files, photos } = stores.services;
  const ask = useAsk();
  const sharing = useTask(() => en.cards.shareFailed);
  const latestFirst = [...useTable('cards')].sort((one, other) =>
    compareText(other.createdAt, one.createdAt),
  );
  const add = { label: en.cards.add, onPress: () => navigation.navigate('CardEditor') };

  function share(card: Card): Promise<void> {
    return sharing.run(async () => shareCard(files, await photos.read(card.photo)));
  }

  async function confirmDelete(card: Card): Promise<void> {
    if (await ask(deletionQuestion(en.cards.deleteQuestion, card.text))) {
      await deleteCard(stores, card);
    }
  }

  return (
    <FixedPage
      title={en.cards.title}
      right={latestFirst.length > 0 ? <IconButton icon={Plus} {...add} /> : null}
      footer={sharing.failure ? <Notice message={sharing.failure} /> : null}
    >
      <FlatList
        data={latestFirst}
        numColumns={2}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={<EmptyState icon={Mail} {...en.cards.none} action={add} />}
        renderItem={({ item: card }) => (
          <SavedCard card={card} onShare={() => share(card)} onDelete={() => confirmDelete(card)} />
        )}
      />
    </FixedPage>
  );
}

const styles = StyleSheet.create({ grid: { padding: SPACE.s } });
