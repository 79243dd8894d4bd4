import { registerRootComponent } from "expo";

import { Root } from "../src/Root";
import { createDevServices } from "./createDevServices";
import { setUpPreview } from "./preview";

const services = createDevServices(setUpPreview());

function App() {
  return <Root services={services} />;
}

registerRootComponent(App);
