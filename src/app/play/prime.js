export { PrimeGameScreen as default } from "../../screens/games/PrimeGameScreen";
