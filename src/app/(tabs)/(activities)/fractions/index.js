export { FractionsScreen as default } from "../../../../screens/activities/FractionsScreen";
