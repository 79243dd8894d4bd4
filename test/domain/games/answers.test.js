import { summarizeAnswers } from "../../../src/domain/games/answers";

test("a number answered wrongly once is listed once, as a mistake", () => {
  const answers = [
    { number: 91, isCorrect: false },
    { number: 7, isCorrect: true },
    { number: 91, isCorrect: false },
    { number: 7, isCorrect: true },
    { number: 91, isCorrect: true },
  ];

  expect(summarizeAnswers(answers)).toEqual({
    wrongAnswers: [{ number: 91, isCorrect: false }],
    correctNumbers: [7],
  });
});
