export { SieveScreen as default } from "../../../screens/activities/SieveScreen";
