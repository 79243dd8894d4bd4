import { measureBubbleWidth } from "../NumberBubble";

// Lengths are in units of one bubble's height.
const SIBLING_GAP = 0.16;
const LEVEL_HEIGHT = 1.55;
const MIN_COLUMN_GAP = 0.25;
const MAX_COLUMN_GAP = 1.5;

const MAX_BUBBLE_SIZE = 54;
const MIN_DOWNWARD_BUBBLE_SIZE = 34;
const MAX_SIDEWAYS_BUBBLE_SIZE = 38;
const MAX_FITTED_BUBBLE_SIZE = 84;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/**
 * Spreads `tree` along one axis, on which a node covers `getExtent(node)`. Returns the `breadth`
 * covered, and the `nodes` with their `depth` and `center`, each parent before its children.
 */
function spreadTree(tree, getExtent, depth = 0) {
  const subtrees = tree.children.map((child) => spreadTree(child, getExtent, depth + 1));
  const subtreeBreadths = subtrees.map(({ breadth }) => breadth);
  const breadth = Math.max(getExtent(tree) + SIBLING_GAP, sum(subtreeBreadths));
  const margin = (breadth - sum(subtreeBreadths)) / 2;
  const descendants = subtrees.flatMap(({ nodes }, index) => {
    const offset = margin + sum(subtreeBreadths.slice(0, index));
    return nodes.map((node) => ({ ...node, center: node.center + offset }));
  });
  const root = { value: tree.value, isLeaf: subtrees.length === 0, depth, center: breadth / 2 };
  return { breadth, nodes: [root, ...descendants] };
}

function layOutDownward(tree, getWidth, availableWidth) {
  const { breadth, nodes } = spreadTree(tree, getWidth);
  const maxDepth = Math.max(...nodes.map(({ depth }) => depth));

  return {
    bubbleSize: Math.min(MAX_BUBBLE_SIZE, availableWidth / breadth),
    width: breadth,
    height: maxDepth * LEVEL_HEIGHT + 1,
    nodes: nodes.map((node) => ({ ...node, x: node.center, y: node.depth * LEVEL_HEIGHT + 0.5 })),
  };
}

function layOutSideways(tree, getWidth, availableWidth) {
  const { breadth, nodes } = spreadTree(tree, () => 1);
  const columnWidths = [];
  for (const node of nodes) {
    columnWidths[node.depth] = Math.max(columnWidths[node.depth] ?? 0, getWidth(node));
  }
  const gapCount = columnWidths.length - 1;
  const minWidth = sum(columnWidths) + gapCount * MIN_COLUMN_GAP;
  const bubbleSize = Math.min(MAX_SIDEWAYS_BUBBLE_SIZE, availableWidth / minWidth);
  const freeWidth = availableWidth / bubbleSize - sum(columnWidths);
  const gap = Math.min(MAX_COLUMN_GAP, freeWidth / Math.max(1, gapCount));
  const getColumnCenter = (depth) =>
    sum(columnWidths.slice(0, depth)) + depth * gap + columnWidths[depth] / 2;

  return {
    bubbleSize,
    width: sum(columnWidths) + gapCount * gap,
    height: breadth,
    nodes: nodes.map((node) => ({ ...node, x: getColumnCenter(node.depth), y: node.center })),
  };
}

function createWidthGetter(formatInteger) {
  return ({ value }) => measureBubbleWidth(formatInteger(value), 1);
}

function convertToPoints({ bubbleSize, width, height, nodes }) {
  return {
    bubbleSize,
    width: width * bubbleSize,
    height: height * bubbleSize,
    nodes: nodes.map(({ value, isLeaf, depth, x, y }, index) => ({
      value,
      isLeaf,
      x: x * bubbleSize,
      y: y * bubbleSize,
      parentIndex: nodes.slice(0, index).findLastIndex((node) => node.depth === depth - 1),
    })),
  };
}

/**
 * Positions the nodes of `tree` within `availableWidth`. The tree grows downward, or sideways when
 * its leaves would be too small on one row. Returns `{ bubbleSize, width, height, nodes }` in
 * points; a node has its centre `x` and `y`, and `parentIndex`, which is -1 for the root.
 */
export function layOutFactorTree(tree, availableWidth, formatInteger) {
  const getWidth = createWidthGetter(formatInteger);
  const downwardLayout = layOutDownward(tree, getWidth, availableWidth);

  return convertToPoints(
    downwardLayout.bubbleSize >= MIN_DOWNWARD_BUBBLE_SIZE
      ? downwardLayout
      : layOutSideways(tree, getWidth, availableWidth),
  );
}

/** Like `layOutFactorTree`, but always downward, and as large as `width` and `height` allow. */
export function fitFactorTree(tree, { width, height }, formatInteger) {
  const layout = layOutDownward(tree, createWidthGetter(formatInteger), width);
  const bubbleSize = Math.min(MAX_FITTED_BUBBLE_SIZE, width / layout.width, height / layout.height);
  return convertToPoints({ ...layout, bubbleSize });
}
