export { GearsScreen as default } from "../../../screens/activities/GearsScreen";
