/** Where the arc diagram's rows, nodes and arcs go, and how large they are. */
import type { GraphGroup, GroupLink, Overlap, OverlapGraph } from './overlapGraph';

const ROW_HEIGHT = 60;
const NODE_X = 16;
const NODE_RADIUS = { least: 6, most: 14 };
const LINE_WIDTH = { least: 2, most: 7 };
const MARK_SIZE = 24;
/** How far the arc between neighbours bulges. Longer arcs share out the remaining width. */
const LEAST_BULGE = 40;
const MOST_BULGE_PER_ROW = 48;

/** By the square root, so that one huge group does not shrink the others to nothing. */
const scaled = (range: { least: number; most: number }, value: number, top: number): number =>
  range.least + (range.most - range.least) * Math.sqrt(Math.max(0, value - 1) / Math.max(9, top));

const span = ({ first, second }: GroupLink): number => second.row - first.row;

interface OverlapLayout {
  rowHeight: number;
  nodeOf(group: GraphGroup): { cx: number; cy: number; r: number };
  pathOf(link: GroupLink): string;
  thicknessOf(overlap: Overlap): number;
  /** At the crest of the link's arc. */
  markOf(link: GroupLink): { left: number; top: number };
}

export function layOut(graph: OverlapGraph, width: number, fontScale: number): OverlapLayout {
  const { groups, overlaps, walls } = graph;
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  const longestSpan = Math.max(...[...overlaps, ...walls].map(span));
  const largestGroup = Math.max(...groups.map(({ memberCount }) => memberCount));
  const largestOverlap = Math.max(...overlaps.map(({ total }) => total));
  const room = width - NODE_X - LEAST_BULGE - MARK_SIZE;
  const step = Math.min(MOST_BULGE_PER_ROW, room / Math.max(1, longestSpan - 1));
  const bulge = (link: GroupLink): number => LEAST_BULGE + (span(link) - 1) * step;
  const yOf = (row: number): number => (row + 0.5) * rowHeight;
  return {
    rowHeight,
    nodeOf: ({ row, memberCount }) => ({
      cx: NODE_X,
      cy: yOf(row),
      r: scaled(NODE_RADIUS, memberCount, largestGroup),
    }),
    pathOf: (link) =>
      `M${NODE_X} ${yOf(link.first.row)}A${bulge(link)} ${(span(link) * rowHeight) / 2} 0 0 1 ${NODE_X} ${yOf(link.second.row)}`,
    thicknessOf: ({ total }) => scaled(LINE_WIDTH, total, largestOverlap),
    markOf: (link) => ({
      left: NODE_X + bulge(link) - MARK_SIZE / 2,
      top: yOf((link.first.row + link.second.row) / 2) - MARK_SIZE / 2,
    }),
  };
}
