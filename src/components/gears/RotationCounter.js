import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, colors, fonts, palettes, radii, spacing } from "../../helpers/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

// Reanimated can set the text of a TextInput from the UI thread, but not that of a Text.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function LiveRotationCount({ toothCount, passedToothCount, fontSize }) {
  const { t } = useTranslation("gears");
  const units = [0, 1, 2].map((count) => t("counter.unit", { count }));
  const animatedProps = useAnimatedProps(() => {
    const count = Math.floor(passedToothCount.get() / toothCount);
    return { text: `${count} ${units[Math.min(count, 2)]}` };
  });

  return (
    <AnimatedTextInput
      testID="live-rotation-count"
      aria-hidden
      accessible={false}
      editable={false}
      allowFontScaling={false}
      defaultValue={`0 ${units[0]}`}
      animatedProps={animatedProps}
      style={[styles.liveCount, { fontSize }]}
    />
  );
}

/**
 * The rotations of one gear: live while `isRotating`, and exact afterwards. `outcome` comes from
 * `evaluateAnswer`, and is undefined before an answer. `isCorrect` is about the whole answer.
 */
export function RotationCounter({
  identity,
  toothCount,
  outcome,
  isCorrect,
  isRotating,
  passedToothCount,
}) {
  const { t } = useTranslation("gears");
  const { isWide } = useLayout();
  const fontSize = isWide ? 25 : 16;
  const detailSize = isWide ? 15 : 12;
  const { quotient, remainder } = outcome?.division ?? { quotient: 0, remainder: 0 };
  // The driving gear always does as entered, so that alone earns no check mark.
  const isJudged = outcome !== undefined && !isRotating && (isCorrect || !outcome.isAsEntered);
  const verdictColor = palettes[isCorrect ? "green" : "red"].onHero;

  return (
    <View accessible testID={`counter-${identity.name}`} style={styles.counter}>
      <AppText
        weight="extraBold"
        size={detailSize}
        color={palettes[identity.tone].onHero}
        align="center"
      >
        {t(isWide ? "counter.title" : "counter.shortTitle", { name: identity.name, toothCount })}
      </AppText>
      <View style={styles.count}>
        {isRotating ? (
          <LiveRotationCount
            toothCount={toothCount}
            passedToothCount={passedToothCount}
            fontSize={fontSize}
          />
        ) : (
          <>
            <AppText
              variant="number"
              weight="black"
              size={fontSize}
              align="center"
              color={colors.heroText}
              isFixedSize
            >
              {t("counter.rotations", { count: quotient })}
            </AppText>
            {remainder > 0 && (
              <AppText weight="extraBold" size={detailSize} color={verdictColor} isFixedSize>
                {t("counter.extraTeeth", { count: remainder })}
              </AppText>
            )}
          </>
        )}
      </View>
      <View style={styles.answer}>
        {isJudged && (
          <Icon
            name={isCorrect ? "checkmark-circle" : "close-circle"}
            size={detailSize + 2}
            color={verdictColor}
          />
        )}
        <AppText
          weight="bold"
          size={detailSize}
          color={isJudged ? verdictColor : colors.heroTextSecondary}
          style={styles.answerText}
        >
          {t("counter.entered", { value: outcome?.enteredRotationCount ?? "?" })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    flex: 1,
    maxWidth: 260,
    padding: 6,
    borderRadius: radii.cell,
    backgroundColor: colors.heroShade,
  },
  count: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: 6,
  },
  liveCount: {
    width: "100%",
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: "center",
    fontFamily: fonts.black,
    fontVariant: ["tabular-nums"],
    color: colors.heroText,
    pointerEvents: "none",
  },
  answer: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
  answerText: { flexShrink: 1 },
});
