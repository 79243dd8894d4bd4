export { PrimeSetupScreen as default } from "../../../screens/games/PrimeSetupScreen";
