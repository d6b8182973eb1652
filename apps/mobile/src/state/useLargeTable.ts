import { useNavigation } from '@react-navigation/native';
import { startTransition, useLayoutEffect, useState } from 'react';

import type { TableName, Tables } from './tables';
import { useRecords } from './useStores';

/**
 * `useTable` for a screen that does much work on the rows. While it is hidden, it catches up
 * with a change in the background, so that the screen on top is drawn first.
 */
export function useLargeTable<Name extends TableName>(table: Name): Tables[Name] {
  const records = useRecords();
  const navigation = useNavigation();
  const [rows, setRows] = useState(records.getState().tables[table]);

  useLayoutEffect(() => {
    const catchUp = (): void => setRows(records.getState().tables[table]);
    catchUp();
    return records.subscribe(({ tables }, before) => {
      if (tables[table] === before.tables[table]) return;
      if (navigation.isFocused()) catchUp();
      else startTransition(catchUp);
    });
  }, [records, navigation, table]);

  return rows;
}
