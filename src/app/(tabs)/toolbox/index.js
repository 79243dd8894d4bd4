export { ToolboxScreen as default } from "../../../screens/toolbox/ToolboxScreen";
