import { cleanup, configure } from "@testing-library/react-native"
import { afterEach } from "vitest"

configure({ asyncUtilTimeout: 10_000 })
afterEach(cleanup)
