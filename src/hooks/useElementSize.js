import { useState } from "react";

/** Returns `[size, onLayout]`. `size` is `initialSize` until the element is measured. */
export function useElementSize(initialSize) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }) {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    // An element of a hidden screen reports a width of 0.
    if (width === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }

  return [size, handleLayout];
}
