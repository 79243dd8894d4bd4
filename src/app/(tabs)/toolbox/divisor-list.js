export { DivisorListScreen as default } from "../../../screens/toolbox/DivisorListScreen";
