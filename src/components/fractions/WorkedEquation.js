import {
  cancelCommonFactors,
  computeFractionGcd,
  reduceFraction,
} from "../../domain/fractions/reducedFraction";
import { FractionEquation } from "./FractionEquation";

/** The whole reduction of `fraction`, with its common factors struck out if `hasFactors`. */
export function WorkedEquation({ fraction, maxTileSize, isOnHero, hasFactors = true }) {
  return (
    <FractionEquation
      fraction={fraction}
      factors={hasFactors ? cancelCommonFactors(fraction) : undefined}
      result={computeFractionGcd(fraction) === 1 ? undefined : reduceFraction(fraction)}
      maxTileSize={maxTileSize}
      isOnHero={isOnHero}
    />
  );
}
