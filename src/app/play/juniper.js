export { JuniperPlayScreen as default } from "../../screens/games/JuniperPlayScreen";
