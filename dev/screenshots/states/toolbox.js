/** Returns a `run` function that enters `inputs`, calculates, then presses each of `labelKeys`. */
function calculate(inputs, ...labelKeys) {
  return async ({ fill, press, t }) => {
    for (const [name, value] of Object.entries(inputs)) {
      await fill(t(`toolbox:fields.${name}`), String(value));
    }
    for (const labelKey of ["actions.calculate", ...labelKeys]) await press(t(labelKey));
  };
}

/** Returns a `prepareCapture` function that scrolls the card titled `titleKey` to the top. */
function scrollToCard(titleKey) {
  return ({ page, t }) =>
    page
      .getByRole("heading", { name: t(titleKey), exact: true })
      .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

function createResultState(toolId, suffix, inputs, cardTitleKey) {
  return {
    name: `toolbox-${toolId}-${suffix}`,
    path: `/toolbox/${toolId}`,
    run: calculate(inputs),
    prepareCapture: cardTitleKey && scrollToCard(cardTitleKey),
  };
}

function createWholeTreeState(suffix, n) {
  return {
    ...createResultState("factorization", suffix, { n }, "toolbox:factorization.tree"),
    run: calculate({ n }, "toolbox:factorization.expandTree"),
  };
}

function createTableState(suffix, text) {
  return {
    name: `toolbox-prime-table-${suffix}`,
    path: "/toolbox/primes",
    run: async ({ fill, press, t }) => {
      await press(t("toolbox:primes.views.table"));
      await fill(t("toolbox:table.search"), text);
    },
  };
}

/** Without `lineCount`, every line and the result are revealed. */
function createProjectorState(suffix, path, methodId, lineCount = Infinity) {
  return {
    name: `toolbox-steps-${suffix}`,
    path: `/steps/${path}`,
    run: async ({ page, press, t }) => {
      if (methodId) await press(t(`steps:${methodId}.name`));
      const conclusion = page.getByTestId("conclusion");
      for (let count = 0; count < lineCount && !(await conclusion.isVisible()); count += 1) {
        await page.getByTestId("step-board").dispatchEvent("click");
      }
    },
  };
}

const FIBONACCI_PAIR = { a: 701408733, b: 433494437 };
const LARGE_PRIME_PAIR = { a: 999999937, b: 999999893 };
const VENN_TITLE = "toolbox:two-integers.primeFactors";

module.exports = [
  { name: "toolbox-root", path: "/toolbox" },

  { name: "toolbox-divisors-empty", path: "/toolbox/divisors" },
  {
    name: "toolbox-divisors-course",
    path: "/toolbox/divisors",
    run: ({ press, t }) => press(t("toolbox:course.title")),
  },
  createResultState("divisors", "36", { n: 36 }),
  createResultState("divisors", "largest", { n: 735134400 }),
  createResultState("divisors", "largest-steps", { n: 735134400 }, "toolbox:divisors.views.pairs"),
  { name: "toolbox-divisor-list", path: "/toolbox/divisor-list?n=735134400&view=pairs" },

  {
    name: "toolbox-primes-unit",
    path: "/toolbox/primes",
    run: ({ fill, t }) => fill(t("toolbox:fields.n"), "1"),
  },
  {
    name: "toolbox-primes-91",
    path: "/toolbox/primes",
    run: calculate({ n: 91 }, "toolbox:primes.showDivisors"),
  },
  createResultState("primes", "largest", { n: 999999937 }),
  createResultState("primes", "largest-steps", { n: 999999937 }, "steps:trialDivision.name"),
  createTableState("empty", ""),
  createTableState("last", "9973"),
  createTableState("composite", "1001"),

  createResultState("factorization", "1", { n: 1 }),
  createResultState("factorization", "360", { n: 360 }),
  createResultState("factorization", "prime", { n: 999999937 }),
  {
    name: "toolbox-factorization-power-expanded",
    path: "/toolbox/factorization",
    run: calculate({ n: 2 ** 29 }, "toolbox:factorization.expanded"),
  },
  createWholeTreeState("power-tree", 2 ** 29),
  createWholeTreeState("most-divisors", 735134400),
  createResultState("factorization", "most-primes", { n: 223092870 }),

  {
    name: "toolbox-two-integers-invalid",
    path: "/toolbox/two-integers",
    run: ({ fill, t }) => fill(t("toolbox:fields.a"), "2000000000"),
  },
  createResultState("two-integers", "240-46", { a: 240, b: 46 }),
  createResultState(
    "two-integers",
    "bezout",
    { a: 240, b: 46 },
    "toolbox:two-integers.backSubstitution",
  ),
  createResultState("two-integers", "most-steps", FIBONACCI_PAIR, "toolbox:two-integers.euclid"),
  createResultState("two-integers", "largest-lcm", LARGE_PRIME_PAIR),
  createResultState("two-integers", "large-primes-venn", LARGE_PRIME_PAIR, VENN_TITLE),
  createResultState("two-integers", "crowded-venn", { a: 735134400, b: 223092870 }, VENN_TITLE),

  createProjectorState("start", "two-integers?a=240&b=46", null, 0),
  createProjectorState("pairs", "divisors?n=36"),
  createProjectorState("rules", "divisors?n=735134400", "rules"),
  createProjectorState("primes", "primes?n=91", null, 3),
  createProjectorState("tree", "factorization?n=360", "tree", 4),
  createProjectorState("most-primes", "factorization?n=223092870", "tree"),
  createProjectorState("venn", "two-integers?a=223092870&b=58", "primeFactors", 4),
  createProjectorState(
    "most-steps",
    `two-integers?${new URLSearchParams(FIBONACCI_PAIR)}`,
    null,
    6,
  ),
  createProjectorState("bezout", "two-integers?a=240&b=46", "bezout"),
  createProjectorState(
    "largest-lcm",
    `two-integers?${new URLSearchParams(LARGE_PRIME_PAIR)}`,
    "primeFactors",
  ),
];
