export { BestScoresScreen as default } from "../../../screens/games/BestScoresScreen";
