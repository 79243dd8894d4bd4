import { colors } from "../helpers/theme";
import { AppText } from "./AppText";

/** A small `label` above the `title` of a HeroPanel. The parent sets the gap between them. */
export function HeroHeading({ label, title, size }) {
  return (
    <>
      <AppText variant="label" color={colors.heroTextSecondary}>
        {label}
      </AppText>
      <AppText variant="title" role="heading" size={size} color={colors.heroText}>
        {title}
      </AppText>
    </>
  );
}
