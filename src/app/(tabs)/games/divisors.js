export { DivisorSetupScreen as default } from "../../../screens/games/DivisorSetupScreen";
