export { CorrectionScreen as default } from "../../screens/quiz/CorrectionScreen";
