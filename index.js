import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "./src/App";
import { createProductionServices } from "./src/services/createProductionServices";

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
