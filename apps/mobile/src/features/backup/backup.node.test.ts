import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { anEvent } from '@mistleaf/almanac/testing/records';
import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { manyEvents } from '../../../../../dev/sampleData/heavyData';
import { EMPTY_TABLES } from '../../state/tables';
import { pack, unpack } from './file/contents';
import { lockUp } from './file/envelope';
import { pickBackup } from './openBackup';
import { aDevice } from './testing/aDevice';

const LARGEST = 50_000_000;
const createdAt = '2027-01-07T03:00:00.000Z';
const device = await aDevice({ events: [anEvent({ title: 'Dentist' })], photos: { card: [1, 2] } });
const file = await device.backUp();

async function faultIn(opening) {
  const error = await opening.catch((caught) => caught);
  return error.fault;
}

describe('a backup file', () => {
  it('carries 10,000 events and their photos to a new phone', async () => {
    const photo = (step) => Uint8Array.from({ length: 400_000 }, (_, at) => at * step);
    const old = await aDevice({
      events: manyEvents('2027-01-07', 10_000),
      photos: { first: photo(3), second: photo(5), third: photo(7) },
    });
    const fresh = await aDevice();
    await fresh.restore(await fresh.open(await old.backUp()));
    expect(await fresh.saved()).toEqual(await old.saved());
  });

  it('gives back any text and any photo bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.array(fc.uint8Array()), (text, images) => {
        const tables = { ...EMPTY_TABLES, events: [anEvent({ note: `${text}\n${text}` })] };
        const photos = new Map(images.map((bytes, at) => [`${at}.jpg`, bytes]));
        const backup = { createdAt, tables, photos };
        expect(unpack(pack(backup))).toEqual(backup);
      }),
    );
  });

  it('opens with plain AES-256-GCM and 200,000 rounds of PBKDF2-SHA-256', () => {
    const key = pbkdf2Sync('abc123', file.subarray(9, 25), 200_000, 32, 'sha256');
    const aes = createDecipheriv('aes-256-gcm', key, file.subarray(25, 37));
    aes.setAAD(file.subarray(0, 37)).setAuthTag(file.subarray(-16));
    expect(`${aes.update(file.subarray(37, -16))}${aes.final()}`).toContain('"title":"Dentist"');
  });

  it('has a new salt each time', async () => {
    const second = await device.backUp();
    expect(second.subarray(9, 25)).not.toEqual(file.subarray(9, 25));
  });

  it('has a new nonce each time', async () => {
    const second = await device.backUp();
    expect(second.subarray(25, 37)).not.toEqual(file.subarray(25, 37));
  });

  it('keeps a card whose photo is lost', async () => {
    const old = await aDevice({ photos: { lost: [1], kept: [2] } });
    await old.photos.remove('lost.jpg');
    const fresh = await aDevice();
    await fresh.restore(await fresh.open(await old.backUp()));
    expect((await fresh.saved()).cards).toMatchObject([{ photo: null }, { photo: 'Ag==' }]);
  });
});

describe('the password', () => {
  it('is one key whether Hangul is typed composed or decomposed', async () => {
    const locked = await device.backUp('새해복많이받아'.normalize('NFD'));
    const { tables } = await device.open(locked, '새해복많이받아'.normalize('NFC'));
    expect(tables.events).toHaveLength(1);
  });

  it.each(['wrong1', 'abc123 ', 'ABC123', ''])('is not matched by "%s"', async (password) => {
    expect(await faultIn(device.open(file, password))).toBe('locked');
  });
});

describe('a damaged file', () => {
  it.each([
    ['format', 8],
    ['salt', 9],
    ['nonce', 36],
    ['records', 100],
    ['photo', file.length - 17],
    ['tag', file.length - 1],
  ])('is refused with a changed byte in its %s', async (_, at) => {
    expect(await faultIn(device.open(file.with(at, file[at] ^ 1)))).toBe('locked');
  });

  it.each([8, 20, 37, 53, 300, file.length - 1])(
    'is refused when cut to %i bytes',
    async (size) => {
      expect(await faultIn(device.open(file.slice(0, size)))).toBe('locked');
    },
  );
});

describe('a file that the password opens', () => {
  const [card] = device.records.rows('cards');
  const withPhoto = (name) => ({ photos: new Map([[name, Uint8Array.of(1)]]) });
  const withRows = (rows) => ({ tables: { ...EMPTY_TABLES, ...rows } });
  const packed = (parts) => pack({ createdAt, tables: EMPTY_TABLES, photos: new Map(), ...parts });

  it.each([
    ['a photo in a folder above', packed(withPhoto('../card.jpg'))],
    ['a photo with a whole path', packed(withPhoto('/photos/card.jpg'))],
    ['a card that names a path', packed(withRows({ cards: [{ ...card, photo: 'a/b.jpg' }] }))],
    ['two cards of one photo', packed(withRows({ cards: [card, { ...card, id: 'twin' }] }))],
    ['an event on February 30', packed(withRows({ events: [anEvent({ start: '2027-02-30' })] }))],
    ['two events with one id', packed(withRows({ events: [anEvent(), anEvent()] }))],
    ['a table missing', packed(withRows({ todos: undefined }))],
    ['less of a photo than it lists', packed(withPhoto('card.jpg')).slice(0, -1)],
    ['no JSON', new TextEncoder().encode('Dear diary\n')],
  ])('is still refused if it has %s', async (_, contents) => {
    const locked = await lockUp(device.cipher, contents, 'abc123');
    expect(await faultIn(device.open(locked))).toBe('invalid');
  });
});

describe('the limit of 50 MB', () => {
  /** The header and the tag. */
  const OVERHEAD = 53;
  const lockZeros = (count) => lockUp(device.cipher, new Uint8Array(count), 'abc123');
  const picking = (size, read) => ({ pick: async () => ({ name: 'picked', size, read }) });

  it('refuses a larger file without reading it', async () => {
    const read = vi.fn();
    expect(await faultIn(pickBackup(picking(LARGEST + 1, read)))).toBe('tooLarge');
    expect(read).not.toHaveBeenCalled();
  });

  it('refuses a larger file whose host gave no size', async () => {
    const read = async () => new Uint8Array(LARGEST + 1);
    expect(await faultIn(pickBackup(picking(0, read)))).toBe('tooLarge');
  });

  it('accepts the largest backup that can be made', async () => {
    const largest = await lockZeros(LARGEST - OVERHEAD);
    const { bytes } = await pickBackup(picking(largest.length, async () => largest));
    expect(bytes.length).toBe(LARGEST);
  });

  it('makes no backup that is one byte larger', async () => {
    expect(await faultIn(lockZeros(LARGEST - OVERHEAD + 1))).toBe('tooLarge');
  });
});
