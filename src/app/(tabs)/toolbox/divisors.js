export { DivisorsScreen as default } from "../../../screens/toolbox/DivisorsScreen";
