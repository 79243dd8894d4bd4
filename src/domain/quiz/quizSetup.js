import { array, number, object, string } from "yup";

import { TOPICS } from "../records/quizSession";

export const MAX_CLASS_LABEL_LENGTH = 40;
export const MIN_QUESTION_COUNT = 5;
export const MAX_QUESTION_COUNT = 30;

export const DEFAULT_QUIZ_SETUP = { classLabel: "", topics: TOPICS, questionCount: 15 };

/** The messages are error codes. The form's controls cannot produce the errors that have none. */
export const quizSetupSchema = object({
  classLabel: string()
    .trim()
    .required("missingClassLabel")
    .max(MAX_CLASS_LABEL_LENGTH, "classLabelTooLong"),
  topics: array(string().oneOf(TOPICS)).min(1, "missingTopic"),
  questionCount: number().integer().min(MIN_QUESTION_COUNT).max(MAX_QUESTION_COUNT),
});

/** Returns `topics` with `topic` added or removed, in the order of `TOPICS`. */
export function toggleTopic(topics, topic) {
  if (topics.includes(topic)) return topics.filter((other) => other !== topic);
  return TOPICS.filter((other) => other === topic || topics.includes(other));
}
