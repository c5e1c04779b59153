export const STARTING_POINTS = 250;
export const REVIEWED_ROUND_POINTS = 10;
export const GUIDE_COST_POINTS = 50;
