export { FractionDrillScreen as default } from "../../screens/activities/FractionDrillScreen";
