// The functions log each provider failure that a test injects.
jest.mock('firebase-functions/logger');
