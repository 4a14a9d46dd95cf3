import { cell, onFirstUse, readNumbers, TextColumn } from './files';
import { firstEditRow, nextEditRow, typosAllowed } from './words';

export interface NameHit {
  townId: number;
  alternate: boolean;
  typos: number;
  /** The name goes on past what was typed. */
  unfinished: boolean;
}

type Range = [from: number, to: number];

/** Two slips this early would open up most of the index. */
const ONE_TYPO_DEPTH = 4;

/** Every name of every town, sorted, and walked like a trie. */
export class NameIndex {
  constructor(
    private readonly keys: TextColumn,
    /** A town's id, or its bitwise complement for an alternate name. */
    private readonly towns: Int32Array,
  ) {}

  exactly(key: string): NameHit[] {
    return this.hitsIn(this.ending(this.under(key), key.length), 0, false);
  }

  continuing(key: string, wanted: (townId: number) => boolean): NameHit[] {
    const range = this.under(key);
    const [, from] = this.ending(range, key.length);
    return this.hitsIn([from, range[1]], 0, true, wanted);
  }

  misspelt(typed: string): NameHit[] {
    const allowed = typosAllowed(typed);
    const rows = [firstEditRow(typed)];
    const hits: NameHit[] = [];
    const descend = (range: Range, start: string): void => {
      const depth = start.length;
      const ending = this.ending(range, depth);
      const typos = rows[depth]?.[typed.length] ?? 0;
      if (typos > 0 && typos <= allowed) {
        hits.push(...this.hitsIn(ending, typos, false));
      }
      for (let from = ending[1]; from < range[1];) {
        const letter = this.keys.byteAt(from, depth);
        const to = this.firstAbove([from, range[1]], depth, letter);
        const candidate = start + String.fromCharCode(letter);
        const row = nextEditRow(typed, candidate, rows);
        rows[depth + 1] = row;
        if (Math.min(...row) <= (depth < ONE_TYPO_DEPTH ? 1 : allowed)) {
          descend([from, to], candidate);
        }
        from = to;
      }
    };
    if (allowed > 0) descend([0, this.keys.length], '');
    return hits;
  }

  private firstAbove([from, to]: Range, depth: number, letter: number): number {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (this.keys.byteAt(middle, depth) > letter) to = middle;
      else from = middle + 1;
    }
    return from;
  }

  private under(key: string): Range {
    let range: Range = [0, this.keys.length];
    for (let depth = 0; depth < key.length; depth += 1) {
      const letter = key.charCodeAt(depth);
      range = [
        this.firstAbove(range, depth, letter - 1),
        this.firstAbove(range, depth, letter),
      ];
    }
    return range;
  }

  private ending(range: Range, depth: number): Range {
    return [range[0], this.firstAbove(range, depth, 0)];
  }

  private hitsIn(
    [from, to]: Range,
    typos: number,
    unfinished: boolean,
    wanted?: (townId: number) => boolean,
  ): NameHit[] {
    const hits: NameHit[] = [];
    for (let row = from; row < to; row += 1) {
      const entry = cell(this.towns, row);
      const alternate = entry < 0;
      const townId = alternate ? ~entry : entry;
      if (wanted?.(townId) ?? true) {
        hits.push({ townId, alternate, typos, unfinished });
      }
    }
    return hits;
  }
}

function opener(index: string): () => Promise<NameIndex> {
  return onFirstUse(
    async () =>
      new NameIndex(
        await TextColumn.read(`${index}-keys`),
        await readNumbers(`${index}-towns`),
      ),
  );
}

export const openNameIndex = opener('name');
/** Of names in Chinese, Japanese and Korean, by `nativeKey`. */
export const openNativeIndex = opener('native');
