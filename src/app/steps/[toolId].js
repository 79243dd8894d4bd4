export { StepByStepScreen as default } from "../../screens/toolbox/StepByStepScreen";
