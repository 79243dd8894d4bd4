import { GearTrain } from "../gears/GearTrain";

export function GearsIllustration() {
  return <GearTrain toothCounts={[8, 12]} width={196} height={136} />;
}
