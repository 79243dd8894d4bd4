import { DivisorIllustration } from "../divisorGame/DivisorIllustration";
import { JuniperIllustration } from "../juniper/JuniperIllustration";
import { PrimeIllustration } from "../primeGame/PrimeIllustration";

/** How each game is presented, by stored game id. */
export const GAME_CATALOG = {
  divisibox: {
    path: "/games/divisors",
    tone: "blue",
    icon: "apps",
    Illustration: DivisorIllustration,
  },
  prime: {
    path: "/games/prime",
    tone: "green",
    icon: "stopwatch",
    Illustration: PrimeIllustration,
  },
  juniper: {
    path: "/games/juniper",
    tone: "purple",
    icon: "link",
    Illustration: JuniperIllustration,
  },
};
