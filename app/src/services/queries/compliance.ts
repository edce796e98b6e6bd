export const COMPLIANCE_KEY = ['compliance'];
export const CONSULTATIONS_KEY = ['consultations'];
