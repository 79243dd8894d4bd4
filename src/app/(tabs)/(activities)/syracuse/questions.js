export { CollatzQuestionsScreen as default } from "../../../../screens/activities/CollatzQuestionsScreen";
