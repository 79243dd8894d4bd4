import { renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ProjectedQuestion } from "../../../src/components/quiz/ProjectedQuestion";
import { getQuestion } from "../../../src/domain/quiz/questionBank";
import { createTextWrapper } from "../../fakes/createTextWrapper";

const EXPLANATION = "47 = 5 × 9 + 2, so 9 is the quotient.";

function renderQuestion(props) {
  return renderAsync(<ProjectedQuestion question={getQuestion("vocabulary-03")} {...props} />, {
    wrapper: createTextWrapper("en"),
  });
}

test("hides the answer by default", async () => {
  await renderQuestion();

  expect(screen.getByLabelText("C: the quotient")).toBeOnTheScreen();
  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

test("isAnswerShown marks the correct choice and explains it", async () => {
  await renderQuestion({ isAnswerShown: true });

  expect(screen.getByLabelText("Correct answer, C: the quotient")).toBeOnTheScreen();
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

test("renders an accessory for each choice", async () => {
  await renderQuestion({
    renderChoiceAccessory: (choiceIndex) => <Text>accessory {choiceIndex}</Text>,
  });

  expect(screen.getAllByText(/^accessory [0-3]$/)).toHaveLength(4);
});
