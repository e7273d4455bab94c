import "vitest-native/rntl-matchers"
