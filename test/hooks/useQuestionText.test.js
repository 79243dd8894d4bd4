import { renderHook } from "@testing-library/react-native";

import { QUESTIONS } from "../../src/domain/quiz/questionBank";
import { useQuestionText } from "../../src/hooks/useQuestionText";
import { QUESTION_ORACLES } from "../fixtures/questionOracles";
import { createTextWrapper } from "../fakes/createTextWrapper";

const MAX_EXPLANATION_LENGTH = 100;
const GROUP_SEPARATOR = /(?<=\d)[,\u202F](?=\d)/g;
const EQUALITY = /\d+(?:\s[×+]\s\d+)*\s=\s\d+(?:\s[×+]\s\d+)*/g;

function translateQuestions(language) {
  const { result } = renderHook(useQuestionText, { wrapper: createTextWrapper(language) });
  return QUESTIONS.map((question) => ({ ...question, ...result.current(question) }));
}

function extractIntegers(text) {
  return (text.replace(GROUP_SEPARATOR, "").match(/\d+/g) ?? []).map(Number);
}

function evaluateSumOfProducts(expression) {
  return expression
    .split("+")
    .map((term) => extractIntegers(term).reduce((product, factor) => product * factor))
    .reduce((sum, term) => sum + term);
}

test("exactly one choice is correct when each answer is recomputed from the displayed text", () => {
  const computedAnswers = translateQuestions("en").map(({ id, kind, prompt, choices }) => {
    const isCorrect = (choice) =>
      QUESTION_ORACLES[kind](extractIntegers(prompt), extractIntegers(choice), { prompt, choice });
    return [id, [0, 1, 2, 3].filter((index) => isCorrect(choices[index]))];
  });

  expect(computedAnswers).toEqual(QUESTIONS.map(({ id, correctIndex }) => [id, [correctIndex]]));
});

test("French shows the same numbers as English", () => {
  const listNumbers = ({ prompt, choices }) => [
    new Set(extractIntegers(prompt)),
    choices.map(extractIntegers),
  ];

  expect(translateQuestions("fr").map(listNumbers)).toEqual(
    translateQuestions("en").map(listNumbers),
  );
});

describe.each(["fr", "en"])("in %s", (language) => {
  function findInvalidQuestions(isValid) {
    return translateQuestions(language).filter((question) => !isValid(question));
  }

  test("every text is translated and filled in", () => {
    const isComplete = ({ prompt, choices, explanation }) =>
      !/{{|undefined|object|phrases\.|\.prompt|\.explanation/.test([prompt, choices, explanation]);

    expect(findInvalidQuestions(isComplete)).toEqual([]);
  });

  test("every question has four distinct choices", () => {
    expect(findInvalidQuestions(({ choices }) => new Set(choices).size === 4)).toEqual([]);
  });

  test("no two questions are the same", () => {
    const texts = translateQuestions(language).map(
      ({ prompt, choices }) => prompt + choices.sort(),
    );

    expect(new Set(texts).size).toBe(QUESTIONS.length);
  });

  test("every explanation is short", () => {
    const isShort = ({ explanation }) => explanation.length <= MAX_EXPLANATION_LENGTH;

    expect(findInvalidQuestions(isShort)).toEqual([]);
  });

  test("every equality in a prompt or an explanation is true", () => {
    const equalities = translateQuestions(language).flatMap(
      ({ prompt, explanation }) => `${prompt} ${explanation}`.match(EQUALITY) ?? [],
    );
    const falseEqualities = equalities.filter((equality) => {
      const [left, right] = equality.split("=").map(evaluateSumOfProducts);
      return left !== right;
    });

    expect(equalities.length).toBeGreaterThan(QUESTIONS.length / 2);
    expect(falseEqualities).toEqual([]);
  });
});
