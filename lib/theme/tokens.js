import colors from "./colors.json";

export const PALETTES = {
  dark: { ...colors.dark, ...colors.fixed },
  light: { ...colors.light, ...colors.fixed },
};

// Dark surfaces separate by tone, so only light cards cast a shadow.
export const SHADOWS = {
  dark: {
    card: undefined,
    floating: { boxShadow: "0px 8px 24px rgba(0, 0, 0, 0.45)" },
  },
  light: {
    card: { boxShadow: "0px 2px 12px rgba(31, 20, 16, 0.07)" },
    floating: { boxShadow: "0px 8px 24px rgba(31, 20, 16, 0.18)" },
  },
};

export const DURATIONS_MS = { press: 100, selection: 180, enter: 260, exit: 180 };
