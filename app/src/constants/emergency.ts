/** Each regency runs 112 itself, so the national services are always shown beside it. */
export const GENERAL_EMERGENCY_NUMBER = '112';

/** In the rows in which Emergency Help shows them. */
export const EMERGENCY_SERVICE_ROWS = [
  [
    { number: '119', service: 'ambulance' },
    { number: '118', service: 'ambulance' },
    { number: '110', service: 'police' },
  ],
  [
    { number: '113', service: 'fire' },
    { number: '115', service: 'rescue' },
  ],
] as const;
