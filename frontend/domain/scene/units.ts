/** A plan point (x, y) in centimetres is the scene point (x, z) in metres, with Y up. */
export const METERS_PER_CM = 0.01;
