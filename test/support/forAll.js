import * as fc from 'fast-check';

const SETTINGS = { seed: 2026, numRuns: 100 };

/** Checks a property on seeded random inputs, so that a failure always repeats. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), SETTINGS);

export const forAllAsync = (...arbitrariesAndCheck) =>
  fc.assert(fc.asyncProperty(...arbitrariesAndCheck), SETTINGS);
