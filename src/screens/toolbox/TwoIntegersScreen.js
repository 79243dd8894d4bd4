import { Screen } from "../../components/Screen";
import { ToolCalculator } from "../../components/toolbox/ToolCalculator";
import { ToolHeader } from "../../components/toolbox/ToolHeader";
import { TwoIntegersResult } from "../../components/toolbox/twoIntegers/TwoIntegersResult";

const EXAMPLES = [
  { a: 12, b: 18 },
  { a: 35, b: 24 },
  { a: 240, b: 46 },
];

export function TwoIntegersScreen() {
  return (
    <Screen>
      <ToolHeader toolId="two-integers" />
      <ToolCalculator
        toolId="two-integers"
        examples={EXAMPLES}
        renderResult={({ a, b }) => <TwoIntegersResult a={a} b={b} />}
      />
    </Screen>
  );
}
