/** In mEq/L, without potassium. */
export function calculateAnionGap(inputs: {
  sodiumMeqPerL: number;
  chlorideMeqPerL: number;
  hco3MeqPerL: number;
}): number {
  return inputs.sodiumMeqPerL - (inputs.chlorideMeqPerL + inputs.hco3MeqPerL);
}

export function calculatePackYears(inputs: { packsPerDay: number; yearsSmoked: number }): number {
  return inputs.packsPerDay * inputs.yearsSmoked;
}
