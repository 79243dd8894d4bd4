import { useRouter } from "expo-router";

import { Button } from "../../Button";

/** Opens the full list of the divisors of `n`. `view` is "sorted" or "pairs". */
export function FullListButton({ n, view, label }) {
  const router = useRouter();

  return (
    <Button
      label={label}
      icon="grid"
      onPress={() => router.navigate({ pathname: "/toolbox/divisor-list", params: { n, view } })}
    />
  );
}
