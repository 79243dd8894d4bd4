import { useTranslation } from "react-i18next";

import { isPrime } from "../../domain/arithmetic/primes";
import { countCorrectAnswers } from "../../domain/games/answers";
import { computePrimeScore, getPrimeTargetScore } from "../../domain/games/primeGame";
import { usePrimalityText } from "../../hooks/usePrimalityText";
import { AnswerReview } from "../games/AnswerReview";
import { GameEnd } from "../games/GameEnd";
import { Explanation } from "../score/Explanation";
import { ScorePanel } from "../score/ScorePanel";

function PrimeMistake({ number }) {
  const { t } = useTranslation("primeGame");
  const getPrimalityText = usePrimalityText();

  return isPrime(number) ? (
    <Explanation title={t("isPrime", { number })} reason={t("twoDivisors", { number })} />
  ) : (
    <Explanation title={t("isNotPrime", { number })} reason={getPrimalityText(number)} />
  );
}

export function PrimeEnd({ round, settings, answers, onPlayAgain }) {
  const { t } = useTranslation("primeGame");
  const score = computePrimeScore(answers);
  const correctCount = countCorrectAnswers(answers);
  const counts = [
    t("correctCount", { count: correctCount }),
    t("wrongCount", { count: answers.length - correctCount }),
  ];

  return (
    <GameEnd
      game="prime"
      settings={settings}
      summary={
        <ScorePanel
          round={round}
          score={score}
          targetScore={getPrimeTargetScore(settings)}
          caption={counts.join(" · ")}
        />
      }
      onPlayAgain={onPlayAgain}
    >
      <AnswerReview
        answers={answers}
        renderExplanation={({ number }) => <PrimeMistake number={number} />}
      />
    </GameEnd>
  );
}
