// These functions are serialised and run in the page, so each one is self-contained.

/** Replaces Math.random with a fixed sequence, so that unseeded draws are reproducible. */
function seedRandom() {
  let state = 2027;
  Math.random = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/**
 * Emulates the system font scale, which react-native-web ignores. Text marked `isFixedSize`, and
 * icons, keep their size as they do on a device.
 */
function scaleFonts(fontScale) {
  document.getElementById("font-scale")?.remove();
  const rules = [...document.querySelectorAll('[dir="auto"]')].map((element, index) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    if (element.matches('[data-testid="fixed-size-text"]') || !fontFamily.includes("Inter"))
      return "";
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`;
  });
  const styleElement = document.createElement("style");
  styleElement.id = "font-scale";
  styleElement.textContent = rules.join("\n");
  document.head.append(styleElement);
}

/** Returns a description of each horizontal overflow, clipped text and undersized touch target. */
function findLayoutProblems() {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    "input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]";
  const problems = [];
  const isPhone = Math.min(innerWidth, innerHeight) < 560;
  const isRendered = (element) => element.checkVisibility({ opacityProperty: true });

  /** Returns the axis on which an ancestor cuts `rectangle` off with no way to scroll to it. */
  function findClippedAxis(element, rectangle) {
    const scrollable = { x: false, y: false };
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      scrollable.x ||= /auto|scroll/.test(overflowX);
      scrollable.y ||= /auto|scroll/.test(overflowY);
      const excessX = Math.max(box.left - rectangle.left, rectangle.right - box.right);
      const excessY = Math.max(box.top - rectangle.top, rectangle.bottom - box.bottom);
      // A control or a bordered box must contain its text, even though it does not clip it.
      const isContainer =
        ancestor.matches(CONTROL_SELECTOR) ||
        getComputedStyle(ancestor).borderBottomWidth !== "0px";
      if (!scrollable.x && (overflowX === "hidden" || isContainer) && excessX > TOLERANCE)
        return "x";
      if (!scrollable.y && (overflowY === "hidden" || isContainer) && excessY > TOLERANCE * 2)
        return "y";
      if (position === "fixed") break;
    }
    return null;
  }

  /** Returns the bounds of a text without its spaces, which can hang past the end of a line. */
  function measureWords(textNode) {
    const range = document.createRange();
    const boxes = [...textNode.data.matchAll(/\S+/g)].map((match) => {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return range.getBoundingClientRect();
    });
    return {
      left: Math.min(...boxes.map(({ left }) => left)),
      right: Math.max(...boxes.map(({ right }) => right)),
      top: Math.min(...boxes.map(({ top }) => top)),
      bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
    };
  }

  /** Returns a word or a number that wraps in its middle because its box is too narrow. */
  function findBrokenWord(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/[\p{L}\d\u202F]{2,24}/gu)].find((match) => {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    })?.[0];
  }

  if (document.documentElement.scrollWidth > innerWidth) problems.push("horizontal overflow");

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    if (!data.trim() || !isRendered(parentElement)) continue;
    // Users' text can have any length, so it may be truncated or wrapped anywhere.
    if (parentElement.closest('[data-testid="user-text"]')) continue;
    const axis = findClippedAxis(parentElement, measureWords(walker.currentNode));
    if (axis) problems.push(`clipped text (${axis}): "${data.slice(0, 50)}"`);
    const brokenWord = findBrokenWord(walker.currentNode);
    if (brokenWord) problems.push(`broken word: "${brokenWord}"`);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isRendered)) {
    const { width, height } = control.getBoundingClientRect();
    const isExempt = isPhone && control.closest('[data-testid="number-grid"]');
    if (!isExempt && Math.min(width, height) < MIN_TOUCH_SIZE - 0.5) {
      problems.push(
        `touch target ${Math.round(width)}×${Math.round(height)}: "${control.ariaLabel}"`,
      );
    }
  }

  return problems.slice(0, 8);
}

module.exports = { findLayoutProblems, scaleFonts, seedRandom };
