/** Two lengths closer than this are the same length. It is ten times the stored coordinate precision. */
export const LENGTH_TOLERANCE_CM = 0.01;

/** The sine of the largest angle between two directions that count as parallel (about 0.06°). */
export const DIRECTION_TOLERANCE = 0.001;

/** How far an opening may reach past a corner's face or another opening, to absorb rounding. */
export const FIT_TOLERANCE_CM = 0.005;
