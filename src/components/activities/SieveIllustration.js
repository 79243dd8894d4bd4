import { StyleSheet, View } from "react-native";

import { isPrime } from "../../domain/arithmetic/primes";
import { palettes } from "../../helpers/theme";
import { AppText } from "../AppText";

const NUMBERS = Array.from({ length: 12 }, (_, index) => index + 2);
const COLUMN_COUNT = 4;
const CELL_SIZE = 40;
const CELL_GAP = 5;
const { green, neutral } = palettes;

function Cell({ number }) {
  const isKept = isPrime(number);

  return (
    <View style={[styles.cell, isKept ? styles.primeCell : styles.compositeCell]}>
      {!isKept && <View style={styles.strike} />}
      <AppText variant="number" size={17} color={isKept ? green.onFill : green.text} isFixedSize>
        {number}
      </AppText>
    </View>
  );
}

export function SieveIllustration() {
  return (
    <View style={styles.grid}>
      {NUMBERS.map((number) => (
        <Cell key={number} number={number} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: COLUMN_COUNT * (CELL_SIZE + CELL_GAP),
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: CELL_GAP,
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  primeCell: { backgroundColor: green.fill, borderColor: green.shade },
  compositeCell: { backgroundColor: neutral.fill, borderColor: green.border },
  strike: {
    position: "absolute",
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: green.fill,
    opacity: 0.55,
    transform: [{ rotate: "-38deg" }],
  },
});
