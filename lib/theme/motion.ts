/** Reanimated skips springs by itself when the system asks for reduced motion. */
export const SPRING_CONFIG = { stiffness: 380, damping: 26, mass: 0.7 }
