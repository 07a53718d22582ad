/** An employer's rules, used as entered. A limit or window of 0 is "not set"; a deductible of 0 is real. */
export interface Rules {
  deductiblePerCase: number;
  annualLimit: number;
  claimWindowMonths: number;
  upgradedRoomDailyLimit: number;
  herbalAnnualLimit: number;
  /** A pharmacy receipt needs its prescription. */
  requirePrescription: boolean;
  /** A hospital receipt above this amount needs an itemized statement. Null where none does. */
  requireItemizedAbove: number | null;
}

/** The rules entered for one plan year. The id is that year. */
export interface Plan extends Rules {
  id: string;
}

export const UNSET_RULES: Rules = {
  deductiblePerCase: 0,
  annualLimit: 0,
  claimWindowMonths: 0,
  upgradedRoomDailyLimit: 0,
  herbalAnnualLimit: 0,
  requirePrescription: false,
  requireItemizedAbove: null,
};
