export { ClassReportScreen as default } from "../../../../screens/quiz/ClassReportScreen";
