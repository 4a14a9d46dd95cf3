import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';

type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  members: { type: string; ref: number }[];
  tags?: Tags;
}

/** The file's header has no type. */
type OsmItem = OsmNode | OsmWay | OsmRelation | { type?: undefined };

/** A file that cannot be imported, in words for its operator. */
export class UnusableExtract extends Error {}

const ADDRESS_TAGS = [
  'addr:housenumber',
  'addr:street',
  'addr:place',
  'addr:city',
  'addr:postcode',
];
const TAGS = {
  node: ADDRESS_TAGS,
  way: [...ADDRESS_TAGS, 'highway', 'name'],
  relation: ['boundary', 'admin_level', 'name', 'name:en'],
};
/** The format's own limit. */
const LARGEST_BLOCK_BYTES = 32 * 1024 * 1024;

/** The parser throws where a stream should fail, and would buffer garbage without end. */
class GuardedParser extends OSMTransform {
  private unparsedBytes = 0;

  override push(block: unknown): boolean {
    this.unparsedBytes = 0;
    return super.push(block);
  }

  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback,
  ): void {
    this.unparsedBytes += chunk.length;
    this.guard(done, () => {
      if (this.unparsedBytes > LARGEST_BLOCK_BYTES) throw new RangeError();
      super._transform(chunk, encoding, () => {});
    });
  }

  override _flush(done: TransformCallback): void {
    this.guard(done, () => super._flush(() => {}));
  }

  private guard(done: TransformCallback, step: () => void): void {
    try {
      step();
    } catch (cause) {
      const message =
        'The file is damaged, cut short, or not an .osm.pbf extract';
      return done(new UnusableExtract(message, { cause }));
    }
    done();
  }
}

/** Streams an extract's blocks, telling how many bytes have been read. */
export async function* blocksOf(
  file: string,
  onRead: (bytes: number) => void,
): AsyncGenerator<OsmItem[]> {
  const source = createReadStream(file, { highWaterMark: 512 * 1024 });
  const parser = new GuardedParser({ withTags: TAGS }, { highWaterMark: 1 });
  // A failure of either stream reaches the loop below.
  for await (const block of pipeline(source, parser, () => {})) {
    yield block as OsmItem[];
    onRead(source.bytesRead);
  }
}
