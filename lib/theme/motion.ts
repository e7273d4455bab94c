/** Reanimated skips springs by itself when the system asks for reduced motion. */
export const SPRING_CONFIG = { stiffness: 380, damping: 26, mass: 0.7 }
/** For a value that is invalid past its target, such as a length that goes to zero. */
export const CLAMPED_SPRING_CONFIG = { ...SPRING_CONFIG, overshootClamping: true }
