export const APP_NAME = 'Tamiu';
