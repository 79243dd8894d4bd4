export { DivisorGameScreen as default } from "../../screens/games/DivisorGameScreen";
