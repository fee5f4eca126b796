import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { SetupError } from '../../platform/setup-error';
import { at, madeUpTown } from '../testing/made-up-town';
import { scratchFolder } from '../testing/scratch';
import { pbfOf } from '../testing/write-pbf';
import { importMap } from './import-map';
import { openMap } from './open-map';

const { fileOf, newPath } = scratchFolder();
const town = madeUpTown();
const node = (id: number, lat: number) => ({ type: 'node', id, lat, lon: 30 }) as const;
const road = { type: 'way' as const, id: 1, refs: [1, 2], tags: { highway: 'primary' } };

describe('importing a map', () => {
  it('opens nothing before the first import', async () => {
    expect(await openMap(newPath())).toBeUndefined();
  });

  it('reports each step, and skips a file that is already in use', async () => {
    const mapDir = newPath();
    const finished: string[] = [];
    const summary = await importMap(fileOf(town), mapDir, (step, share) => share === 1 && finished.push(step));
    expect(summary).toMatchObject({ houseNumbers: 2, places: 2, areas: 4 });
    expect(finished).toEqual(['reading', 'addresses', 'tiles', 'routes']);
    expect(await importMap(fileOf(town), mapDir)).toBe('unchanged');
  });

  it('swaps in a new map while a running server keeps the old, and clears away older ones', async () => {
    const mapDir = newPath();
    const importWith = (cafe: string) => importMap(fileOf(madeUpTown({ cafe })), mapDir);
    await importWith('Birinci');
    await importWith('İkinci');
    const running = (await openMap(mapDir))!;
    await importWith('Üçüncü');
    const restarted = (await openMap(mapDir))!;

    expect(await running.route(at(0, 0), at(400, 500), new Date())).toBeDefined();
    expect([running, restarted].map((geo) => geo.search('ucuncu').length)).toEqual([0, 1]);
    expect(restarted.info.tiles?.path).not.toBe(running.info.tiles?.path);
    expect(readdirSync(mapDir).filter((name) => name.startsWith('import-'))).toHaveLength(2);
  });

  it('refuses a second import while one is under way', async () => {
    const mapDir = newPath();
    const imports = await Promise.allSettled([importMap(fileOf(town), mapDir), importMap(fileOf(town), mapDir)]);
    const refusals = imports.flatMap((result) => (result.status === 'rejected' ? result.reason.message : []));
    expect(refusals).toEqual([expect.stringContaining('Another import')]);
    expect((await openMap(mapDir))?.search('kose')).toHaveLength(1);
  });

  it('opens and rebuilds an import of release 0.1.0, and asks for a new one when the format differs', async () => {
    const mapDir = newPath();
    await importMap(fileOf(town), mapDir);
    const manifest = join(mapDir, 'current.json');
    const amend = (change: object) =>
      writeFileSync(manifest, JSON.stringify({ ...JSON.parse(readFileSync(manifest, 'utf8')), ...change }));

    amend({ sourceHash: createHash('sha256').update(town).digest('hex') });
    expect(await openMap(mapDir)).toBeDefined();
    expect(await importMap(fileOf(town), mapDir)).not.toBe('unchanged');

    amend({ format: 0 });
    await expect(openMap(mapDir)).rejects.toThrow('moto map import');
    expect(await importMap(fileOf(town), mapDir)).not.toBe('unchanged');
  });
});

describe('a bad file', () => {
  const mapDir = newPath();
  beforeAll(() => importMap(fileOf(town), mapDir));

  it.each([
    ['missing', () => newPath(), 'no file'],
    ['a folder', () => mapDir, 'no file'],
    ['empty', () => fileOf(''), 'not an .osm.pbf'],
    ['XML', () => fileOf('<?xml version="1.0"?><osm version="0.6"></osm>'), 'not an .osm.pbf'],
    ['gzipped', () => fileOf(gzipSync(town)), 'not an .osm.pbf'],
    ['cut in its header', () => fileOf(town.subarray(0, 30)), 'cut off'],
    ['cut in the middle', () => fileOf(town.subarray(0, town.length >> 1)), 'cut off'],
    ['a byte short', () => fileOf(town.subarray(0, -1)), 'cut off'],
    ['damaged', () => fileOf(Buffer.from(town).fill(7, 200, 260)), 'damaged'],
    ['without roads', () => fileOf(pbfOf([node(1, 40)])), 'no roads'],
    ['out of order', () => fileOf(pbfOf([node(2, 40), node(1, 40.01), road])), 'osmium sort'],
    ['a whole country', () => fileOf(pbfOf([node(1, 36), node(2, 42), road])), 'osmium extract'],
  ])('that is %s is refused by its cause, and the old map stays', async (_, file, cause) => {
    const before = readdirSync(mapDir);
    const refusal = await importMap(file(), mapDir).catch((error: Error) => error);
    expect(refusal).toBeInstanceOf(SetupError);
    expect((refusal as Error).message).toContain(cause);
    expect(readdirSync(mapDir)).toEqual(before);
    expect((await openMap(mapDir))?.search('kose')).toHaveLength(1);
  });
});
