export { FractionDrillSetupScreen as default } from "../../../../screens/activities/FractionDrillSetupScreen";
