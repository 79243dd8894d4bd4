export { QuizRunScreen as default } from "../../screens/quiz/QuizRunScreen";
