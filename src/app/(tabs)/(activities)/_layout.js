export { ActivitiesNavigator as default } from "../../../components/shell/ActivitiesNavigator";

export const unstable_settings = { anchor: "index" };
