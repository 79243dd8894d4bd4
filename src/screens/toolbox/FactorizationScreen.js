import { Screen } from "../../components/Screen";
import { FactorizationResult } from "../../components/toolbox/factorization/FactorizationResult";
import { ToolCalculator } from "../../components/toolbox/ToolCalculator";
import { ToolHeader } from "../../components/toolbox/ToolHeader";

const EXAMPLES = [{ n: 84 }, { n: 360 }, { n: 2310 }];

export function FactorizationScreen() {
  return (
    <Screen>
      <ToolHeader toolId="factorization" />
      <ToolCalculator
        toolId="factorization"
        examples={EXAMPLES}
        renderResult={({ n }) => <FactorizationResult n={n} />}
      />
    </Screen>
  );
}
