export { TwoIntegersScreen as default } from "../../../screens/toolbox/TwoIntegersScreen";
