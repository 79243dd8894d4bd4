export { CollatzScreen as default } from "../../../../screens/activities/CollatzScreen";
