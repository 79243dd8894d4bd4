import { render } from "@testing-library/react-native";
import { Pressable } from "react-native";

import { findUnlabelledControls } from "./findUnlabelledControls";

test("only controls without a role or a label are reported", () => {
  render(
    <>
      <Pressable role="button" aria-label="Complete" />
      <Pressable role="button" />
      <Pressable aria-label="No role" />
    </>,
  );

  expect(findUnlabelledControls()).toEqual([{ role: "button" }, { label: "No role" }]);
});
