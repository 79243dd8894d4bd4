export const PARITY_TONES = { even: "blue", odd: "yellow" };
