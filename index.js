import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createDeviceServices } from "./src/core/platform/device/createDeviceServices";

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
