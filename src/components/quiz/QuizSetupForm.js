import { useFormik } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { listQuestionTopics } from "../../domain/quiz/drawQuestionIds";
import {
  DEFAULT_QUIZ_SETUP,
  MAX_CLASS_LABEL_LENGTH,
  quizSetupSchema,
} from "../../domain/quiz/quizSetup";
import { useLayout } from "../../hooks/useLayout";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { Button } from "../Button";
import { LeaveDialog } from "../LeaveDialog";
import { ScreenHeader } from "../ScreenHeader";
import { SplitLayout } from "../SplitLayout";
import { ClassLabelField } from "./ClassLabelField";
import { QuestionCountField } from "./QuestionCountField";
import { QuizOutline } from "./QuizOutline";
import { ReusedQuestions } from "./ReusedQuestions";
import { TopicsField } from "./TopicsField";

function getInitialValues(sourceSession) {
  if (!sourceSession) return DEFAULT_QUIZ_SETUP;
  const { topics, questionIds } = sourceSession;
  return { ...DEFAULT_QUIZ_SETUP, topics, questionCount: questionIds.length };
}

/**
 * Calls `onSubmit` with a valid `{ classLabel, topics, questionCount }`. With `sourceSession`, whose
 * questions are reused, only the class label is editable.
 */
export function QuizSetupForm({ sourceSession, onSubmit }) {
  const { t } = useTranslation("quiz");
  const { isLandscape, isShort } = useLayout();
  const classLabelRef = useRef(null);
  const form = useFormik({
    initialValues: getInitialValues(sourceSession),
    validationSchema: quizSetupSchema,
    onSubmit: (validValues) => {
      Keyboard.dismiss();
      onSubmit(quizSetupSchema.cast(validValues));
    },
  });
  const { values, errors, setFieldValue } = form;
  const guard = useLeaveGuard(values.classLabel !== "" && !form.isSubmitting);

  async function handleStart() {
    await form.submitForm();
    // Focusing scrolls the field and its error into view.
    if ((await form.validateForm()).classLabel) classLabelRef.current?.focus();
  }

  function translateError(code) {
    return code && t(`setup.errors.${code}`, { max: MAX_CLASS_LABEL_LENGTH });
  }

  const isClassLabelErrorShown = form.submitCount > 0 || errors.classLabel === "classLabelTooLong";
  const classLabelField = (
    <ClassLabelField
      inputRef={classLabelRef}
      text={values.classLabel}
      errorMessage={isClassLabelErrorShown && translateError(errors.classLabel)}
      onChangeText={(text) => setFieldValue("classLabel", text)}
    />
  );
  const outline = <QuizOutline questionTopics={listQuestionTopics(values)} />;
  const topicsField = (
    <TopicsField
      topics={values.topics}
      errorMessage={translateError(errors.topics)}
      onChange={(topics) => setFieldValue("topics", topics)}
    />
  );
  const countPane = (
    <>
      <QuestionCountField
        count={values.questionCount}
        onChange={(count) => setFieldValue("questionCount", count)}
      />
      {outline}
    </>
  );
  const startButton = (
    <Button
      label={t("setup.start")}
      icon="play"
      tone="green"
      disabled={values.topics.length === 0}
      onPress={handleStart}
    />
  );

  return (
    <>
      <ScreenHeader title={t(sourceSession ? "reuse.title" : "setup.title")}>
        {isShort && startButton}
      </ScreenHeader>
      <SplitLayout
        isSplit={isLandscape}
        start={
          <>
            {classLabelField}
            {sourceSession ? outline : topicsField}
          </>
        }
        end={sourceSession ? <ReusedQuestions session={sourceSession} /> : countPane}
      />
      {!isShort && startButton}
      <LeaveDialog
        guard={guard}
        title={t("setup.leave.title")}
        message={t("setup.leave.message")}
      />
    </>
  );
}
