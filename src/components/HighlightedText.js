import { Text } from "react-native";

import { palettes } from "../helpers/theme";
import { AppText } from "./AppText";

/** Renders translated `text`, with the parts between asterisks in `highlightColor`. */
export function HighlightedText({ text, highlightColor = palettes.yellow.onHero, ...textProps }) {
  return (
    <AppText {...textProps}>
      {text.split("*").map((part, index) => (
        <Text key={index} style={index % 2 === 1 && { color: highlightColor }}>
          {part}
        </Text>
      ))}
    </AppText>
  );
}
