/** The fixed seed makes every run of a fast-check property generate the same inputs. */
export const PROPERTY_PARAMETERS = { seed: 20_270_610, numRuns: 1000 };
