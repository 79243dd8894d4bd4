import { useSelector } from "react-redux";

import { selectPupilResetCount } from "../../context/pupilSlice";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { StackNavigator } from "./StackNavigator";

/** Remounts an open activity on "New pupil", so that the previous pupil's answers are discarded. */
function ActivityScreenLayout({ routeName, children }) {
  const resetCount = useSelector(selectPupilResetCount);
  const isTeacherScreen = routeName.startsWith("quiz");
  return (
    <ScreenErrorBoundary key={isTeacherScreen ? 0 : resetCount}>{children}</ScreenErrorBoundary>
  );
}

function renderScreenLayout({ route, children }) {
  return <ActivityScreenLayout routeName={route.name}>{children}</ActivityScreenLayout>;
}

export function ActivitiesNavigator() {
  return <StackNavigator screenLayout={renderScreenLayout} />;
}
