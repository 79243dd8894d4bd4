import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from "../../domain/quiz/quizSetup";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { SegmentedControl } from "../SegmentedControl";

const PRESET_OPTIONS = [5, 10, 15, 20, 25, 30].map((value) => ({ value, label: String(value) }));

export function QuestionCountField({ count, onChange }) {
  const { t } = useTranslation("quiz");

  return (
    <Card title={t("setup.questionCount")}>
      <View style={styles.stepper}>
        <Button
          isIconOnly
          icon="remove"
          label={t("setup.decrement")}
          disabled={count <= MIN_QUESTION_COUNT}
          onPress={() => onChange(count - 1)}
        />
        <AppText
          variant="number"
          weight="black"
          size={44}
          aria-label={t("questionCount", { count })}
        >
          {count}
        </AppText>
        <Button
          isIconOnly
          icon="add"
          label={t("setup.increment")}
          disabled={count >= MAX_QUESTION_COUNT}
          onPress={() => onChange(count + 1)}
        />
      </View>
      <SegmentedControl
        label={t("setup.questionCount")}
        options={PRESET_OPTIONS}
        value={count}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
