import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../Button";
import { Feedback } from "../Feedback";
import { UserTextList } from "./UserTextList";

/** Lists the results of `findDuplicates`, starting with the pupils who have corrections. */
export function DuplicateList({ duplicates, areNamesHidden }) {
  const { t } = useTranslation("resultsFile");
  const [areNamesRequested, setAreNamesRequested] = useState(false);
  const areNamesShown = !areNamesHidden || areNamesRequested;

  const listLabels = (hasCorrections) =>
    duplicates
      .filter((duplicate) => duplicate.hasCorrections === hasCorrections)
      .map(({ pupilLabel }) => pupilLabel);
  const correctedLabels = listLabels(true);
  const otherLabels = listLabels(false);

  return (
    <>
      {correctedLabels.length > 0 && (
        <View testID="corrected-pupils">
          <Feedback
            kind="warning"
            title={t("duplicates.corrections", { count: correctedLabels.length })}
          >
            {areNamesShown && <UserTextList texts={correctedLabels} tone="yellow" />}
          </Feedback>
        </View>
      )}
      {areNamesShown && otherLabels.length > 0 && <UserTextList texts={otherLabels} />}
      {!areNamesShown && (
        <Button
          label={t("duplicates.showNames")}
          icon="eye-outline"
          onPress={() => setAreNamesRequested(true)}
        />
      )}
    </>
  );
}
