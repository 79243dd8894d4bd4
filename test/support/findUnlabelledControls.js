import { screen } from "@testing-library/react-native";

/** Returns a description of each rendered control that lacks a role or an accessible name. */
export function findUnlabelledControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === "string" &&
      props.accessible !== false &&
      (type === "TextInput" || typeof props.onClick === "function"),
  )
    .map(({ type, props }) => ({
      role: type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }))
    .filter(({ role, label }) => !role || !label);
}
