import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { CourseSheet } from "../../components/toolbox/divisors/CourseSheet";
import { DivisorsResult } from "../../components/toolbox/divisors/DivisorsResult";
import { ToolCalculator } from "../../components/toolbox/ToolCalculator";
import { ToolHeader } from "../../components/toolbox/ToolHeader";
import { useLayout } from "../../hooks/useLayout";

const EXAMPLES = [{ n: 36 }, { n: 97 }, { n: 360 }];

export function DivisorsScreen() {
  const { t } = useTranslation("toolbox");
  const { isWide } = useLayout();
  const [isCourseOpen, setIsCourseOpen] = useState(false);

  function handleOpenCourse() {
    Keyboard.dismiss();
    setIsCourseOpen(true);
  }

  return (
    <Screen>
      <ToolHeader toolId="divisors">
        <Button
          label={t("course.title")}
          icon="book"
          tone="yellow"
          isIconOnly={!isWide}
          onPress={handleOpenCourse}
        />
      </ToolHeader>
      <ToolCalculator
        toolId="divisors"
        examples={EXAMPLES}
        renderResult={({ n }) => <DivisorsResult n={n} />}
      />
      {isCourseOpen && <CourseSheet onClose={() => setIsCourseOpen(false)} />}
    </Screen>
  );
}
