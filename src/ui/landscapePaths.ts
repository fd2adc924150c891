export const CLOUD_PATH = 'M0 20C0 10 9 6 16 9 20-4 42-5 47 9c9-3 19 2 19 11z';

/** The upper edge of the page background. Its y origin is the horizon. */
export const GROUND_PATH = 'M0 2C100-20 260 14 390-10V16H0z';
