import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectLanguage } from "../../../context/settingsSlice";
import { parseInteger } from "../../../domain/arithmetic/parseInteger";
import { Feedback } from "../../Feedback";

/** Notes that 1 is neither prime nor composite. Renders nothing unless the field's `text` is 1. */
export function UnitNote({ text }) {
  const { t } = useTranslation("toolbox");
  const language = useSelector(selectLanguage);
  const isUnit = parseInteger(text, { min: 1, max: 1, language }).status === "valid";

  return isUnit ? <Feedback kind="info" message={t("unitNote")} /> : null;
}
