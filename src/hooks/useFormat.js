import { useSelector } from "react-redux";

import { selectLanguage } from "../context/settingsSlice";
import * as format from "../helpers/format";

/** Returns the functions of helpers/format, bound to the current language. */
export function useFormat() {
  const language = useSelector(selectLanguage);
  return {
    formatInteger: (value) => format.formatInteger(value, language),
    formatIntegerList: (values) => format.formatIntegerList(values, language),
    formatPower: (base, exponent) => format.formatPower(base, exponent, language),
    formatProduct: (factors) => format.formatProduct(factors, language),
    formatDivision: (division) => format.formatDivision(division, language),
    formatPercent: (ratio) => format.formatPercent(ratio, language),
    formatDate: (timestamp) => format.formatDate(timestamp, language),
  };
}
