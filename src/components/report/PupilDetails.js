import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { answerCorrected } from "../../context/pupilResultsSlice";
import { isAbsent } from "../../domain/quiz/scoreAnswers";
import { TOPICS } from "../../domain/records/quizSession";
import { getScore } from "../../domain/report/pupilScores";
import { spacing } from "../../helpers/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { PupilAnswerRow } from "./PupilAnswerRow";
import { ScoreChip } from "./ScoreChip";

function PupilScores({ result, maxScores }) {
  const { t } = useTranslation("report");
  useAnnouncement(t("spokenScore", { score: result.total, maxScore: maxScores.total }));

  return (
    <View style={styles.scores}>
      {["total", ...TOPICS].map((scoreKey) => (
        <View key={scoreKey} accessible style={styles.score}>
          <AppText variant="label">
            {t(scoreKey === "total" ? "table.total" : `quiz:topics.${scoreKey}.shortName`)}
          </AppText>
          <ScoreChip score={getScore(result, scoreKey)} maxScore={maxScores[scoreKey]} />
        </View>
      ))}
    </View>
  );
}

/** A pupil's scores and answers, each of which the teacher can correct. */
export function PupilDetails({ result, questions, report }) {
  const { t } = useTranslation("report");
  const dispatch = useDispatch();
  const [editedIndex, setEditedIndex] = useState(null);
  const resultId = result.id;

  function handleAnswerChange(questionIndex, answer) {
    dispatch(answerCorrected({ resultId, questions, questionIndex, answer }));
    setEditedIndex(null);
  }

  return (
    <>
      {isAbsent(result) ? (
        <Chip label={t("absent")} tone="slate" style={styles.absence} />
      ) : (
        <PupilScores result={result} maxScores={report.maxScores} />
      )}
      <AppText variant="secondary">{t("pupil.help")}</AppText>
      <View>
        {report.analyses.map(({ question, questionIndex, successRatio }) => (
          <PupilAnswerRow
            key={questionIndex}
            question={question}
            questionIndex={questionIndex}
            answer={result.answers[questionIndex] ?? null}
            isScored={successRatio !== null}
            isCorrected={result.correctedQuestionIndexes?.includes(questionIndex) ?? false}
            isEditing={questionIndex === editedIndex}
            onEdit={setEditedIndex}
            onChange={handleAnswerChange}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: spacing.sm },
  score: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  absence: { alignSelf: "flex-start" },
});
