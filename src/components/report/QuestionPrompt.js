import { palettes } from "../../helpers/theme";
import { HighlightedText } from "../HighlightedText";

/** A question's `prompt` on a light surface. */
export function QuestionPrompt({ prompt, ...textProps }) {
  return (
    <HighlightedText
      text={prompt}
      size={16}
      weight="bold"
      highlightColor={palettes.blue.fill}
      {...textProps}
    />
  );
}
