import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { PHONE, press, renderApp, resizeWindow } from "../../support/renderApp";
import { enterInputs, getTextContent, listEqualities, listTexts } from "../../support/toolbox";

const EUCLID_URL = "/steps/two-integers?a=42&b=30";

async function revealLines() {
  while (screen.queryByLabelText("Next line")) await press("Next line");
}

test.each([
  ["divisors", { n: 36 }, "What are the divisors of 36?"],
  ["primes", { n: 91 }, "Is 91 prime?"],
  ["factorization", { n: 360 }, "Write 360 as a product of prime factors"],
  ["two-integers", { a: 240, b: 46 }, "What is the GCD of 240 and 46?"],
])("%s opens the projector and stays in its empty state", async (toolId, inputs, question) => {
  await renderApp(`/toolbox/${toolId}`);
  await enterInputs(inputs);

  await press("Step by step");

  expect(screen.getByText(question)).toBeOnTheScreen();
  expect(
    screen.getByText(/or choose an example/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("the Toolbox root opens an example", async () => {
  await renderApp("/toolbox");

  await press("See an example");

  expect(screen.getByText("What is the GCD of 240 and 46?")).toBeOnTheScreen();
});

test("the tab bar is hidden", async () => {
  await renderApp(EUCLID_URL);

  expect(screen.queryByRole("tab")).toBeNull();
});

test("closing returns to the tool with its input", async () => {
  await renderApp("/toolbox/divisors");
  await enterInputs({ n: 36 });
  await press("Step by step");

  await press("Close");

  expect(screen.getByLabelText("Number")).toHaveDisplayValue("36");
});

test("a tap on the board reveals one line", async () => {
  await renderApp(EUCLID_URL);

  fireEvent.press(screen.getByTestId("step-board"));

  expect(listEqualities()).toEqual(["42=30×1+12"]);
});

test("a revealed line is announced", async () => {
  await renderApp(EUCLID_URL);

  await press("Next line");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("42 = 30 × 1 + 12");
});

test("the result stays hidden until the last line", async () => {
  await renderApp(EUCLID_URL);

  await revealLines();

  expect(screen.queryByTestId("conclusion")).toBeNull();
});

test.each([
  ["divisors?n=6", "Pairs", ["1, 2, 3, 6", "6 has 4 divisors. Their sum is 12."]],
  ["divisors?n=1", "Pairs", ["1", "1 has only one divisor."]],
  [
    "divisors?n=735134400",
    "Pairs",
    ["735,134,400 has 1,344 divisors. Their sum is 3,809,756,160."],
  ],
  ["divisors?n=36", "Rules", ["36 is divisible by 2, 3, 4, 9."]],
  ["divisors?n=7", "Rules", ["7 is not divisible by any of these numbers."]],
  ["factorization?n=12", "Division", ["12 = 2 × 2 × 3 = 2² × 3"]],
  ["factorization?n=1", "Division", ["1 has no prime factors."]],
  ["factorization?n=6", "Tree", ["6 = 2 × 3"]],
  ["factorization?n=7", "Tree", ["7 is prime"]],
  ["two-integers?a=35&b=24", "Euclid", ["GCD(35, 24) = 1", "35 and 24 are coprime."]],
  [
    "two-integers?a=6&b=3",
    "Bézout",
    ["3 = 6 × 0 + 3 × 1", "One possible pair: u\u00A0=\u00A00 and v\u00A0=\u00A01"],
  ],
  ["two-integers?a=1&b=7", "Factors", ["GCD(1, 7) = 1", "LCM(1, 7) = 7"]],
])("%s by %s concludes %j", async (path, method, expectedTexts) => {
  await renderApp(`/steps/${path}`);
  await press(method);
  await revealLines();

  await press("Show the result");

  expect(listTexts(screen.getByTestId("conclusion"))).toEqual(expectedTexts);
});

describe("diagram", () => {
  // The diagram is hidden from screen readers, which read the lines instead.
  const QUERY_OPTIONS = { includeHiddenElements: true };
  const queryDiagram = () => screen.queryByTestId("step-diagram", QUERY_OPTIONS);
  const listLabels = (element) =>
    within(element).queryAllByText(/./, QUERY_OPTIONS).map(getTextContent);

  async function projectLines(path, method, lineCount) {
    await renderApp(`/steps/${path}`);
    await press(method);
    for (let index = 0; index < lineCount; index += 1) await press("Next line");
  }

  test.each([
    [0, ["60"]],
    [1, ["60", "6", "10"]],
    [3, ["60", "6", "2", "3", "10", "2", "5"]],
  ])("after %i lines the tree has the nodes %j", async (lineCount, expectedLabels) => {
    await projectLines("factorization?n=60", "Tree", lineCount);

    expect(listLabels(queryDiagram())).toEqual(expectedLabels);
  });

  test.each([
    [2, [[], [], []]],
    [3, [[], ["2", "3"], []]],
    [4, [["2"], ["2", "3"], ["3"]]],
  ])("after %i lines the Venn diagram has the regions %j", async (lineCount, expectedRegions) => {
    await projectLines("two-integers?a=12&b=18", "Factors", lineCount);

    const regions = screen.getAllByTestId("venn-region", QUERY_OPTIONS);
    expect(regions.map(listLabels)).toEqual(expectedRegions);
  });

  test.each([1, 7, 2 ** 13])("the tree of %i is not drawn", async (n) => {
    await projectLines(`factorization?n=${n}`, "Tree", 0);

    expect(queryDiagram()).toBeNull();
  });

  test("a phone does not draw the Venn diagram", async () => {
    await projectLines("two-integers?a=12&b=18", "Factors", 0);

    await resizeWindow(PHONE);

    expect(queryDiagram()).toBeNull();
  });

  test("a tap on the diagram reveals one line", async () => {
    await projectLines("factorization?n=60", "Tree", 0);

    fireEvent.press(queryDiagram());

    expect(listEqualities()).toEqual(["60=6×10"]);
  });
});

test("Previous hides the latest line", async () => {
  await renderApp(EUCLID_URL);
  await revealLines();

  await press("Previous line");

  expect(listEqualities()).toEqual(["42=30×1+12", "30=12×2+6"]);
});

test.each(["Start again", "Bézout"])("%s hides every line", async (label) => {
  await renderApp(EUCLID_URL);
  await revealLines();

  await press(label);

  expect(listEqualities()).toEqual([]);
});

test("resizing the window keeps the revealed lines", async () => {
  await renderApp(EUCLID_URL);
  await press("Next line");

  await resizeWindow(PHONE);

  expect(listEqualities()).toEqual(["42=30×1+12"]);
});

test.each(["unknown?n=36", "primes?n=1", "two-integers?a=12"])("%s is not found", async (path) => {
  await renderApp(`/steps/${path}`);

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
