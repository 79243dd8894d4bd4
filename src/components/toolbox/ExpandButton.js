import { Button } from "../Button";

/** Shows or hides the collapsed part of a worked method. `onChange` receives the new `isExpanded`. */
export function ExpandButton({ isExpanded, onChange, ...buttonProps }) {
  return (
    <Button
      {...buttonProps}
      icon={isExpanded ? "chevron-up" : "chevron-down"}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
