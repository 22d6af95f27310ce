// The ranges of the weight and weight plan inputs, in metric units.
export const WEIGHT_LIMITS_KG = { min: 30, max: 300 };
export const HEIGHT_LIMITS_CM = { min: 120, max: 230 };
export const WEEKLY_PACES_KG = [0.25, 0.5, 0.75];
