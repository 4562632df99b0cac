export const DEMO_ADMIN = { email: 'admin@spineout.example', password: 'spineout-demo' };
export const DEMO_STAFF = { email: 'staff@spineout.example', password: 'spineout-demo' };
