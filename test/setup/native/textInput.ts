import { TextInput } from "react-native"

// The preset's TextInput lacks this method of the real one.
Object.assign(TextInput.prototype as object, { setSelection: () => undefined })
