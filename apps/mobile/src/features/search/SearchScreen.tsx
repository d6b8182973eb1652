import { useDeferredValue, useState, type ReactElement } from 'react';

import { FixedPage } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { TextRow } from '../../components/rows/TextRow';
import { en } from '../../locales/en';
import { Results } from './Results';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // Neither typing nor the opening of the screen waits for the results.
  const searched = useDeferredValue(query.trim(), null);
  return (
    <FixedPage title={en.search.title}>
      <Group footnote={searched ? undefined : en.search.scope}>
        <TextRow
          label={en.search.field}
          placeholder={en.search.example}
          value={query}
          onChange={setQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </Group>
      {searched === null ? null : <Results query={searched} />}
    </FixedPage>
  );
}
