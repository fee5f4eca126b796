import { deflateSync } from 'node:zlib';
import type { OsmElement, Tags } from '../osm/build/pbf';

// The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOCK_ELEMENTS = 8000;
const memberTypes = ['node', 'way', 'relation'];

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const deltas = (values: number[]) => values.map((value, index) => zigzag(value - (values[index - 1] ?? 0)));
const number = (field: number, value: number) => Buffer.from([...varint(field * 8), ...varint(value)]);
const packed = (field: number, values: number[]) => bytes(field, Buffer.from(values.flatMap(varint)));

function bytes(field: number, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([...varint(field * 8 + 2), ...varint(body.length)]), body]);
}

function fileBlock(type: string, content: Buffer): Buffer {
  const blob = Buffer.concat([number(2, content.length), bytes(3, deflateSync(content))]);
  const header = Buffer.concat([bytes(1, type), number(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function dataBlock(elements: OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const stringId = (text = '') => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const tagged = (tags: Tags = {}) => [
    packed(2, Object.keys(tags).map(stringId)),
    packed(3, Object.values(tags).map(stringId)),
  ];
  const nodes = elements.filter((element) => element.type === 'node');
  const dense = [
    packed(1, deltas(nodes.map(({ id }) => id))),
    packed(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7)))),
    packed(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7)))),
    packed(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(stringId), 0]),
    ),
  ];
  const others = elements.flatMap((element) => {
    if (element.type === 'node') return [];
    const head = [number(1, element.id), ...tagged(element.tags)];
    if (element.type === 'way') return bytes(3, ...head, packed(8, deltas(element.refs)));
    const roles = element.members.map(({ role }) => stringId(role));
    const types = element.members.map(({ type }) => memberTypes.indexOf(type));
    const refs = deltas(element.members.map(({ ref }) => ref));
    return bytes(4, ...head, packed(8, roles), packed(9, refs), packed(10, types));
  });
  const group = nodes.length > 0 ? bytes(2, bytes(2, ...dense)) : bytes(2, ...others);
  return Buffer.concat([bytes(1, Buffer.concat([...strings.keys()].map((text) => bytes(1, text)))), group]);
}

/** An `.osm.pbf` file of the elements: nodes, then ways, then relations, each in the order given. */
export function pbfOf(elements: OsmElement[]): Buffer {
  const blocks = [fileBlock('OSMHeader', Buffer.concat([bytes(4, 'OsmSchema-V0.6'), bytes(4, 'DenseNodes')]))];
  for (const type of memberTypes) {
    const ofType = elements.filter((element) => element.type === type);
    for (let start = 0; start < ofType.length; start += BLOCK_ELEMENTS) {
      blocks.push(fileBlock('OSMData', dataBlock(ofType.slice(start, start + BLOCK_ELEMENTS))));
    }
  }
  return Buffer.concat(blocks);
}
