import type { PushGateway, PushPermission } from '../services/types';

/** A gateway of mock functions that send no request. */
export function createTestPushGateway(
  permission: PushPermission = 'granted',
): jest.Mocked<PushGateway> {
  return {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue(permission),
    register: jest.fn().mockResolvedValue(undefined),
    unregister: jest.fn().mockResolvedValue(undefined),
    deliver: jest.fn().mockResolvedValue(undefined),
    subscribeToOpen: jest.fn().mockReturnValue(() => undefined),
    dismissAll: jest.fn().mockResolvedValue(undefined),
  };
}
