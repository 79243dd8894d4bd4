export { QuizSetupScreen as default } from "../../../../screens/quiz/QuizSetupScreen";
