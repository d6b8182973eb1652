// The inside of a backup file: one line of JSON, and then each photo's bytes.
import { InstantSchema } from '@mistleaf/almanac/days/schemas';
import * as v from 'valibot';

import type { Bytes } from '../../../services/bytes';
import { PhotoNameSchema } from '../../../state/card';
import {
  keyOf,
  ROW_SCHEMAS,
  tablesFrom,
  type Row,
  type TableName,
  type Tables,
} from '../../../state/tables';
import { BackupError } from './backupError';
import { joinBytes } from './joinBytes';

export interface Backup {
  createdAt: string;
  tables: Tables;
  photos: Map<string, Bytes>;
}

/** JSON escapes every line break in a text, so the first one in the contents ends the JSON. */
const LINE_FEED = 0x0a;

const PhotoEntrySchema = v.object({
  name: PhotoNameSchema,
  size: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

const FirstLineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    createdAt: InstantSchema,
    tables: v.record(v.string(), v.unknown()),
    photos: v.array(PhotoEntrySchema),
  }),
);

export function pack({ createdAt, tables, photos }: Backup): Bytes {
  const entries = [...photos].map(([name, bytes]) => ({ name, size: bytes.length }));
  const firstLine = JSON.stringify({ createdAt, tables, photos: entries });
  return joinBytes([new TextEncoder().encode(`${firstLine}\n`), ...photos.values()]);
}

function insist(condition: boolean): asserts condition {
  if (!condition) throw new BackupError('invalid');
}

function validated<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  insist(result.success);
  return result.output;
}

function allDifferent(names: readonly string[]): boolean {
  return new Set(names).size === names.length;
}

function readRows<Name extends TableName>(table: Name, input: unknown): Row<Name>[] {
  const rows = validated(v.array(ROW_SCHEMAS[table]), input);
  insist(allDifferent(rows.map((row) => keyOf(table, row))));
  return rows;
}

function readPhotos(
  entries: v.InferOutput<typeof PhotoEntrySchema>[],
  bytes: Bytes,
): Backup['photos'] {
  const photos: Backup['photos'] = new Map();
  let offset = 0;
  for (const { name, size } of entries) {
    photos.set(name, bytes.slice(offset, offset + size));
    offset += size;
  }
  insist(offset === bytes.length);
  return photos;
}

/** Throws unless every row and every photo is valid. */
export function unpack(contents: Bytes): Backup {
  const photosAt = contents.indexOf(LINE_FEED) + 1;
  const line = validated(FirstLineSchema, new TextDecoder().decode(contents.subarray(0, photosAt)));
  const tables = tablesFrom((table) => readRows(table, line.tables[table]));
  insist(allDifferent(tables.cards.map(({ photo }) => photo)));
  const photos = readPhotos(line.photos, contents.subarray(photosAt));
  return { createdAt: line.createdAt, tables, photos };
}
