import { registerRootComponent } from "expo"
import { experimental_LayoutConformance as LayoutConformance } from "react-native"

import { App } from "@/app/App"
import { createDeviceServices } from "@/platform/deviceServices"

const services = createDeviceServices()

function DeviceApp() {
  // By default, a `grow` child makes a content-sized parent fill all free space, unlike in CSS.
  return (
    <LayoutConformance mode="strict">
      <App services={services} />
    </LayoutConformance>
  )
}

registerRootComponent(DeviceApp)
