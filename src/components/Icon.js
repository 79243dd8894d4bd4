import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../helpers/theme";

/** A decorative Ionicons glyph. The enclosing control or text carries the accessible name. */
export function Icon({ name, size = 22, color = colors.textPrimary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
