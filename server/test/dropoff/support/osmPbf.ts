import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Writes the OpenStreetMap PBF format. The numbers are its fields. The benchmark uses this too.

type Tagged = { id: number; tags?: Record<string, string> };
export type PbfNode = Tagged & { lat: number; lon: number };
export type PbfWay = Tagged & { refs: number[] };
export type PbfRelation = Tagged & { ways: number[] };
export type PbfBlock = { nodes?: PbfNode[]; ways?: PbfWay[]; relations?: PbfRelation[] };

const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER = 1;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

function frame(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

export const PBF_HEADER = frame(
  'OSMHeader',
  message((pbf) => pbf.writeStringField(4, 'DenseNodes')),
);

export function encodeBlock({ nodes = [], ways = [], relations = [] }: PbfBlock): Buffer {
  const strings = [''];
  const idOf = (text: string): number =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const units = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

  const denseNodes = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => units(lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => units(lon))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(idOf), 0]),
    );
  });
  const tagged = ({ id, tags = {} }: Tagged, writeParts: (pbf: Pbf) => void): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, Object.keys(tags).map(idOf));
      pbf.writePackedVarint(3, Object.values(tags).map(idOf));
      writeParts(pbf);
    });
  const encodeWay = (way: PbfWay): Uint8Array =>
    tagged(way, (pbf) => pbf.writePackedSVarint(8, deltas(way.refs)));
  const encodeRelation = (relation: PbfRelation): Uint8Array =>
    tagged(relation, (pbf) => {
      pbf.writePackedVarint(
        8,
        relation.ways.map(() => idOf('outer')),
      );
      pbf.writePackedSVarint(9, deltas(relation.ways));
      pbf.writePackedVarint(
        10,
        relation.ways.map(() => WAY_MEMBER),
      );
    });

  const group = message((pbf) => {
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes);
    for (const way of ways) pbf.writeBytesField(3, encodeWay(way));
    for (const relation of relations) pbf.writeBytesField(4, encodeRelation(relation));
  });
  const stringTable = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

export const encodePbf = (blocks: PbfBlock[]): Buffer =>
  Buffer.concat([PBF_HEADER, ...blocks.map(encodeBlock)]);
