export { JuniperSetupScreen as default } from "../../../screens/games/JuniperSetupScreen";
