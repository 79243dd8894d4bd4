export { StackNavigator as default } from "../../../components/shell/StackNavigator";

export const unstable_settings = { anchor: "index" };
