import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import { Button } from "./Button";

/** A Button that appears where another was tapped, and ignores the second tap of a double tap. */
export function GuardedButton({ onPress, ...buttonProps }) {
  const handlePress = useDoubleTapGuard(onPress);
  return <Button {...buttonProps} onPress={handlePress} />;
}
