import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Keyboard, TextInput } from "react-native";

import { ScrollArea } from "../../src/components/ScrollArea";

function shrinkAroundInput({ inputTop, viewportHeight }) {
  const ref = createRef();
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 56),
  });
  render(<ScrollArea ref={ref} testID="area" />);
  fireEvent(screen.getByTestId("area"), "layout", {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  return ref.current.scrollTo;
}

test("a field under the keyboard is scrolled into view with room for its button", () => {
  const scrollTo = shrinkAroundInput({ inputTop: 600, viewportHeight: 400 });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 406 });
});

test("a very short viewport still shows the top of the field", () => {
  const scrollTo = shrinkAroundInput({ inputTop: 600, viewportHeight: 100 });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 600 });
});
