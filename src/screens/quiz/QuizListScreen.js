import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { AnswerCardsIllustration } from "../../components/quiz/AnswerCardsIllustration";
import { DeleteQuizDialog } from "../../components/quiz/DeleteQuizDialog";
import { SessionRow } from "../../components/quiz/SessionRow";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollArea } from "../../components/ScrollArea";
import { selectSessionsNewestFirst } from "../../context/quizSessionsSlice";
import { spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";

export function QuizListScreen() {
  const { t } = useTranslation("quiz");
  const router = useRouter();
  const { isWide, isShort } = useLayout();
  const sessions = useSelector(selectSessionsNewestFirst);
  const [sessionToDelete, setSessionToDelete] = useState(null);

  const closeDialog = () => setSessionToDelete(null);
  const renderSession = ({ item }) => <SessionRow session={item} onDelete={setSessionToDelete} />;
  const newQuizProps = {
    label: t("setup.title"),
    icon: "add",
    tone: "green",
    onPress: () => router.navigate("/quiz/new"),
  };

  return (
    <Screen>
      <ScreenHeader title={t("list.title")}>
        {sessions.length > 0 && <Button {...newQuizProps} isIconOnly={!isWide && !isShort} />}
      </ScreenHeader>
      {sessions.length > 0 ? (
        <FlatList
          data={sessions}
          renderItem={renderSession}
          // Memoises the item renderer, so that a change to one session renders one row.
          strictMode
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollArea>
          <EmptyState
            illustration={<AnswerCardsIllustration />}
            title={t("list.empty")}
            message={t("list.emptyHint")}
          >
            <Button {...newQuizProps} />
          </EmptyState>
        </ScrollArea>
      )}
      {sessionToDelete && (
        <DeleteQuizDialog
          session={sessionToDelete}
          onCancel={closeDialog}
          onDeleted={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
