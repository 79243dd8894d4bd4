import { registerRootComponent } from "expo";

import { Root } from "./src/Root";
import { deviceServices } from "./src/services/deviceServices";

function App() {
  return <Root services={deviceServices} />;
}

registerRootComponent(App);
