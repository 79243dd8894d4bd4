import { StyleSheet, View } from "react-native";

import { TOPICS } from "../../domain/records/quizSession";

/**
 * The columns shared by the pupil table's header and rows. When `isNarrow`, the topics move to a
 * second line. Without `renderTopic`, the topic columns are empty.
 */
export function PupilColumns({ label, renderTopic, total, isNarrow }) {
  const topicCells = (
    <View style={[styles.line, !isNarrow && styles.topics]}>
      {renderTopic &&
        TOPICS.map((topic) => (
          <View key={topic} style={styles.topic}>
            {renderTopic(topic)}
          </View>
        ))}
    </View>
  );

  return (
    <>
      <View style={styles.line}>
        <View style={styles.label}>{label}</View>
        {!isNarrow && topicCells}
        <View style={styles.total}>{total}</View>
      </View>
      {isNarrow && topicCells}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  label: { flex: 2 },
  topics: { flex: 3.6 },
  topic: { flex: 1, alignItems: "center" },
  total: { flex: 1, alignItems: "center" },
});
