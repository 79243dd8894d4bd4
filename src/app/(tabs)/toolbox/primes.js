export { PrimesScreen as default } from "../../../screens/toolbox/PrimesScreen";
