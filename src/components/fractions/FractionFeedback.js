import { useFractionFeedback } from "../../hooks/useFractionFeedback";
import { Feedback } from "../Feedback";

export function FractionFeedback({ feedback }) {
  const describeFeedback = useFractionFeedback();
  return <Feedback {...describeFeedback(feedback)} />;
}
