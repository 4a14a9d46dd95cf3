import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

type Tags = Record<string, string>;
type LatLng = [lat: number, lng: number];

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function framed(type: string, content: Buffer) {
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

const deltas = (ids: number[]) => ids.map((id, at) => id - (ids[at - 1] ?? 0));

/** Writes a small .osm.pbf extract. Ids count up from `firstId`. */
export class OsmFile {
  private readonly strings = [''];
  private readonly items: Record<number, Buffer[]> = { 1: [], 3: [], 4: [] };

  constructor(private nextId = 1) {}

  node([lat, lng]: LatLng, tags: Tags = {}) {
    return this.add(1, tags, (pbf) => {
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    });
  }

  way(points: LatLng[], tags: Tags = {}) {
    const refs = points.map((point) => this.node(point));
    return this.add(3, tags, (pbf) => pbf.writePackedSVarint(8, deltas(refs)));
  }

  relation(wayIds: number[], tags: Tags) {
    return this.add(4, tags, (pbf) => {
      pbf.writePackedVarint(
        8,
        wayIds.map(() => this.indexOf('outer')),
      );
      pbf.writePackedSVarint(9, deltas(wayIds));
      pbf.writePackedVarint(
        10,
        wayIds.map(() => 1),
      );
    });
  }

  bytes() {
    const table = message((pbf) =>
      this.strings.forEach((text) => pbf.writeStringField(1, text)),
    );
    const blocks = Object.entries(this.items).map(([field, items]) =>
      message((block) => {
        block.writeBytesField(1, table);
        block.writeBytesField(
          2,
          message((group) =>
            items.forEach((item) => group.writeBytesField(Number(field), item)),
          ),
        );
      }),
    );
    return Buffer.concat([
      framed(
        'OSMHeader',
        message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
      ),
      ...blocks.map((block) => framed('OSMData', block)),
    ]);
  }

  private indexOf(text: string) {
    if (!this.strings.includes(text)) this.strings.push(text);
    return this.strings.indexOf(text);
  }

  private add(field: number, tags: Tags, writeRest: (pbf: Pbf) => void) {
    const id = this.nextId++;
    this.items[field].push(
      message((pbf) => {
        if (field === 1) pbf.writeSVarintField(1, id);
        else pbf.writeVarintField(1, id);
        pbf.writePackedVarint(
          2,
          Object.keys(tags).map((key) => this.indexOf(key)),
        );
        pbf.writePackedVarint(
          3,
          Object.values(tags).map((value) => this.indexOf(value)),
        );
        writeRest(pbf);
      }),
    );
    return id;
  }
}
