import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { findNumberAtPoint } from "../domain/sieve/gridGeometry";

const ACTIVATION_OFFSET = 10;
/** Below Android's touch slop of 8, so that a vertical swipe is left to the scroll view. */
const FAILURE_OFFSET = 7;
const LONG_PRESS_DURATION_MS = 250;

/**
 * Returns the gesture that calls `onDrag(startNumber, endNumber)` when a drag starts or enters
 * another cell. `geometry` is that of `findNumberAtPoint`. If `isScrollable`, a vertical swipe
 * scrolls: a drag then starts sideways or after a long press, and continues in any direction.
 */
export function useSieveDragGesture({ geometry, isEnabled, isScrollable, onDrag }) {
  const previousNumber = useSharedValue(0);

  function recordStart(point) {
    "worklet";
    previousNumber.set(findNumberAtPoint(point, geometry));
  }

  function reportSegment(point) {
    "worklet";
    const number = findNumberAtPoint(point, geometry);
    scheduleOnRN(onDrag, previousNumber.get(), number);
    previousNumber.set(number);
  }

  function reportCellChange(point) {
    "worklet";
    if (findNumberAtPoint(point, geometry) !== previousNumber.get()) reportSegment(point);
  }

  function createPan(testId) {
    return Gesture.Pan()
      .withTestId(testId)
      .enabled(isEnabled)
      .maxPointers(1)
      .onBegin(recordStart)
      .onStart(reportSegment)
      .onUpdate(reportCellChange);
  }

  if (!isScrollable) return createPan("sieve-free-drag").minDistance(ACTIVATION_OFFSET);

  return Gesture.Race(
    createPan("sieve-sideways-drag")
      .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
      .failOffsetY([-FAILURE_OFFSET, FAILURE_OFFSET]),
    createPan("sieve-long-press-drag").activateAfterLongPress(LONG_PRESS_DURATION_MS),
  );
}
