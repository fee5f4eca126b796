import type { Point } from '@moto/contract/common';
import { SetupError } from '../../../platform/setup-error';

const PAGE = 1 << 16;
const UNITS_PER_DEGREE = 1e7;

/** A list of numbers that grows without being copied, outside the JavaScript heap. */
class Column {
  private readonly pages: (Float64Array | Int32Array)[] = [];
  length = 0;

  constructor(private readonly Page: Float64ArrayConstructor | Int32ArrayConstructor) {}

  push(value: number): void {
    const page = (this.pages[Math.floor(this.length / PAGE)] ??= new this.Page(PAGE));
    page[this.length++ % PAGE] = value;
  }

  at(index: number): number {
    return this.pages[Math.floor(index / PAGE)]?.[index % PAGE] ?? -Infinity;
  }
}

/** Ids in rising order, as extracts list them, so that one is found by halving. */
class Ids extends Column {
  constructor() {
    super(Float64Array);
  }

  override push(id: number): void {
    if (id < this.at(this.length - 1)) throw new SetupError('The file is not in order. Sort it with "osmium sort".');
    super.push(id);
  }

  indexOf(id: number): number | undefined {
    let [low, high] = [0, this.length - 1];
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const found = this.at(middle);
      if (found === id) return middle;
      if (found < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  }
}

/** Where every node and way is, at 16 bytes a node: a later way or relation may be made of any of them. */
export class ElementStore {
  private readonly nodeIds = new Ids();
  private readonly lats = new Column(Int32Array);
  private readonly lngs = new Column(Int32Array);
  private readonly wayIds = new Ids();
  private readonly wayEnds = new Column(Int32Array);
  private readonly wayNodes = new Column(Int32Array);

  addNode(id: number, { lat, lng }: Point): void {
    this.nodeIds.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lngs.push(Math.round(lng * UNITS_PER_DEGREE));
  }

  /** Nodes beyond the extract's edge are left out. */
  addWay(id: number, nodeIds: number[]): void {
    this.wayIds.push(id);
    for (const nodeId of nodeIds) {
      const node = this.nodeIds.indexOf(nodeId);
      if (node !== undefined) this.wayNodes.push(node);
    }
    this.wayEnds.push(this.wayNodes.length);
  }

  /** A way's points, or none if it is beyond the extract's edge. */
  lineOf(wayId: number): Point[] {
    const way = this.wayIds.indexOf(wayId);
    if (way === undefined) return [];
    const start = way === 0 ? 0 : this.wayEnds.at(way - 1);
    return Array.from({ length: this.wayEnds.at(way) - start }, (_, offset) => {
      const node = this.wayNodes.at(start + offset);
      return { lat: this.lats.at(node) / UNITS_PER_DEGREE, lng: this.lngs.at(node) / UNITS_PER_DEGREE };
    });
  }
}
