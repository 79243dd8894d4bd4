import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../../helpers/theme";
import { useElementSize } from "../../../hooks/useElementSize";
import { useLayout } from "../../../hooks/useLayout";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { CourseCard } from "./CourseCard";

const MAX_SHEET_WIDTH = 900;

// The library's backdrop, background and handle expose English labels to screen readers.
function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * The course card in a bottom sheet, which opens on mount and calls `onClose` once dismissed.
 * The native Modal keeps screen readers off the screen behind, and receives Android's back button.
 */
export function CourseSheet({ onClose }) {
  const { t } = useTranslation("toolbox");
  const insets = useSafeAreaInsets();
  const windowSize = useLayout();
  const [{ width, height }, handleLayout] = useElementSize(windowSize);
  const sheetRef = useRef(null);
  const dismissSheet = () => sheetRef.current.close();
  const marginHorizontal = Math.max(insets.left, insets.right, (width - MAX_SHEET_WIDTH) / 2);
  const topInset = insets.top + spacing.sm;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={dismissSheet}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView onLayout={handleLayout} onAccessibilityEscape={dismissSheet}>
        <BottomSheet
          // A mounted sheet keeps a stale position when its container is resized.
          key={[width, height, topInset].join()}
          ref={sheetRef}
          // Over-dragging would pad the sheet below the window, where a focus can scroll it.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          // An accessible sheet would be a single element that hides its content from screen readers.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={t("course.title")}
          topInset={topInset}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal }}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.header}>
                <AppText variant="title" role="heading" size={24} style={styles.title}>
                  {t("course.title")}
                </AppText>
                <Button
                  isIconOnly
                  icon="close"
                  label={t("common:actions.close")}
                  onPress={dismissSheet}
                />
              </View>
              <CourseCard />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.overlay },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 48,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
