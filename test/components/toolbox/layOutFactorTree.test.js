import * as fc from "fast-check";

import {
  fitFactorTree,
  layOutFactorTree,
} from "../../../src/components/toolbox/factorization/layOutFactorTree";
import { measureBubbleWidth } from "../../../src/components/toolbox/NumberBubble";
import { buildFactorTree } from "../../../src/domain/arithmetic/factorization";
import { formatInteger } from "../../../src/helpers/format";

const PHONE_CARD_WIDTH = 322;
const TOLERANCE = 0.01;
const anyInput = fc.integer({ min: 2, max: 1e9 });
const LARGEST_CASES = { examples: [[2 ** 29], [735134400], [223092870], [999999937], [1e9]] };

const formatFrench = (n) => formatInteger(n, "fr");
const layOutOnPhone = (n) => layOutFactorTree(buildFactorTree(n), PHONE_CARD_WIDTH, formatFrench);

function listBoxes({ nodes, bubbleSize }) {
  return nodes.map(({ value, x, y }) => {
    const halfWidth = measureBubbleWidth(formatFrench(value), bubbleSize) / 2;
    return {
      left: x - halfWidth,
      right: x + halfWidth,
      top: y - bubbleSize / 2,
      bottom: y + bubbleSize / 2,
    };
  });
}

function isOverlapping(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

test("every bubble is within the available width", () => {
  fc.assert(
    fc.property(anyInput, (n) =>
      listBoxes(layOutOnPhone(n)).every(
        ({ left, right }) => left > -TOLERANCE && right < PHONE_CARD_WIDTH + TOLERANCE,
      ),
    ),
    LARGEST_CASES,
  );
});

test("no two bubbles overlap", () => {
  fc.assert(
    fc.property(anyInput, (n) => {
      const boxes = listBoxes(layOutOnPhone(n));
      return boxes.every(
        (box, index) => !boxes.slice(index + 1).some((other) => isOverlapping(box, other)),
      );
    }),
    LARGEST_CASES,
  );
});

test("bubbles stay at least 26 points high on a phone", () => {
  fc.assert(
    fc.property(anyInput, (n) => layOutOnPhone(n).bubbleSize >= 26),
    LARGEST_CASES,
  );
});

test("a fitted tree stays within its frame", () => {
  const frame = { width: 450, height: 200 };

  fc.assert(
    fc.property(anyInput, (n) => {
      const { width, height } = fitFactorTree(buildFactorTree(n), frame, formatFrench);
      return width < frame.width + TOLERANCE && height < frame.height + TOLERANCE;
    }),
    LARGEST_CASES,
  );
});

test("each node is joined to the number that it divides", () => {
  const { nodes } = layOutOnPhone(12);

  const branches = nodes
    .slice(1)
    .map(({ value, parentIndex }) => [nodes[parentIndex].value, value]);

  expect(branches).toEqual([
    [12, 3],
    [12, 4],
    [4, 2],
    [4, 2],
  ]);
});
