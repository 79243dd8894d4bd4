import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";
import { ScreenHeader } from "../ScreenHeader";

/** The position of a projected question among `questionCount`. `children` end the row. */
export function ProjectedHeader({ questionIndex, questionCount, children }) {
  const { t } = useTranslation("quiz");
  const { isWide } = useLayout();
  const number = questionIndex + 1;

  return (
    <ScreenHeader navigation="close">
      <AppText
        variant="number"
        weight="black"
        size={isWide ? 36 : 21}
        aria-label={t("run.position", { number, total: questionCount })}
      >
        {`${number} / ${questionCount}`}
      </AppText>
      <ProgressBar ratio={number / questionCount} style={styles.progress} />
      {children}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
