export { FactorizationScreen as default } from "../../../screens/toolbox/FactorizationScreen";
