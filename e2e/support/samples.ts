/** Exactly 30 code points. */
export const LONGEST_MALAYALAM_NAME = 'ലക്ഷ്മിപ്രിയ കൃഷ്ണകുമാർ മേനോന്';
