export const TEST_LOGIN = { email: 'demo.racer@example.com', password: 'checkered-flag', displayName: 'Demo Racer' };
