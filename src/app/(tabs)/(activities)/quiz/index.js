export { QuizListScreen as default } from "../../../../screens/quiz/QuizListScreen";
