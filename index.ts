import { registerRootComponent } from "expo"
import { createElement, type ReactElement } from "react"

import { App } from "@/app/App"
import { createDeviceServices } from "@/platform/deviceServices"

const services = createDeviceServices()

function DeviceApp(): ReactElement {
  return createElement(App, { services })
}

registerRootComponent(DeviceApp)
