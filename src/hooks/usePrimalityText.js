import { useTranslation } from "react-i18next";

import { factorizeInteger } from "../domain/arithmetic/factorization";
import { isPrime } from "../domain/arithmetic/primes";
import { useFormat } from "./useFormat";

/** Returns a function that states that `number` is prime, or gives its factorisation. */
export function usePrimalityText() {
  const { t } = useTranslation("primeGame");
  const { formatInteger, formatPower } = useFormat();

  return (number) => {
    if (isPrime(number)) return t("isPrime", { number });
    const powers = factorizeInteger(number).map(({ prime, exponent }) =>
      formatPower(prime, exponent),
    );
    return `${formatInteger(number)} = ${powers.join(" × ")}`;
  };
}
