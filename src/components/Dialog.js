import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../helpers/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { ScrollArea } from "./ScrollArea";

/**
 * A modal dialog, shown while mounted. `actions` are Button props, with the main action last.
 * `onDismiss` handles Android's back button. iOS presents one modal at a time, so a sequence of
 * questions changes the props of a single Dialog.
 */
export function Dialog({ title, message, actions, onDismiss, maxWidth = 520, children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.safeArea, insetStyle]}>
          <Card
            testID="dialog"
            entryIndex={0}
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { maxWidth }]}
          >
            <ScrollArea style={styles.body} contentStyle={styles.bodyContent}>
              <AppText variant="heading" role="heading" size={23}>
                {title}
              </AppText>
              {message && <AppText>{message}</AppText>}
              {children}
            </ScrollArea>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} style={styles.action} />
              ))}
            </View>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.overlay },
  safeArea: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  card: { width: "100%", flexShrink: 1, padding: 20, gap: spacing.lg },
  body: { flexGrow: 0 },
  bodyContent: { gap: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1, flexShrink: 1 },
});
