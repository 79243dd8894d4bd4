import {
  cancelCommonFactors,
  computeFractionGcd,
  reduceFraction,
} from "../../domain/fractions/reducedFraction";
import { FractionEquation } from "./FractionEquation";

/** The whole reduction of `fraction`, with its common factors struck out. */
export function WorkedEquation({ fraction, maxTileSize, isOnHero }) {
  return (
    <FractionEquation
      fraction={fraction}
      factors={cancelCommonFactors(fraction)}
      result={computeFractionGcd(fraction) === 1 ? undefined : reduceFraction(fraction)}
      maxTileSize={maxTileSize}
      isOnHero={isOnHero}
    />
  );
}
