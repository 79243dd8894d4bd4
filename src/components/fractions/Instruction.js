import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../AppText";

export function Instruction({ text }) {
  const { isWide } = useLayout();

  return (
    <AppText variant="heading" role="heading" size={isWide ? 21 : 16}>
      {text}
    </AppText>
  );
}
