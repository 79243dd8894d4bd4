import { useLayout } from "../../hooks/useLayout";
import { ScreenHeader } from "../ScreenHeader";
import { SegmentedControl } from "../SegmentedControl";

/**
 * A ScreenHeader with a SegmentedControl, which takes the other props. The control is beside the
 * title in landscape and below it in portrait, and is omitted when it has a single option.
 */
export function SwitchingHeader({ title, subtitle, navigation, ...controlProps }) {
  const { isLandscape } = useLayout();
  const control = controlProps.options.length > 1 && <SegmentedControl {...controlProps} />;

  return (
    <>
      <ScreenHeader title={title} subtitle={subtitle} navigation={navigation}>
        {isLandscape && control}
      </ScreenHeader>
      {!isLandscape && control}
    </>
  );
}
