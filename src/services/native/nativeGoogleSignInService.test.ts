import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { GoogleOneTapSignIn, type OneTapResponse } from 'react-native-nitro-google-signin';

import { createNativeGoogleSignInService } from './nativeGoogleSignInService';

jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const library = jest.mocked(GoogleOneTapSignIn);
const CLIENT_IDS = { webClientId: 'web-client-id', iosClientId: 'ios-client-id' };
const service = createNativeGoogleSignInService(CLIENT_IDS);

function mockConnection(isConnected: boolean): void {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected } as NetInfoState);
}

beforeEach(() => {
  mockConnection(true);
  library.checkPlayServices.mockResolvedValue();
  library.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'id-token' },
  } as OneTapResponse);
});

test('returns the ID token of the selected account', async () => {
  expect(await service.signIn()).toEqual({ status: 'success', idToken: 'id-token' });
});

test('configures the web client ID, which is the audience of the token', async () => {
  await service.signIn();

  expect(library.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test('reports a dismissed account chooser as cancelled', async () => {
  library.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await service.signIn()).toEqual({ status: 'cancelled' });
});

test('reports missing Play services', async () => {
  library.checkPlayServices.mockRejectedValue(new Error('Play Services are not available'));

  expect(await service.signIn()).toEqual({ status: 'failed', reason: 'play_services_missing' });
});

test.each(['The request timed out.', 'NETWORK_ERROR'])(
  'reports the error "%s" as a network failure',
  async (message) => {
    library.presentExplicitSignIn.mockRejectedValue(new Error(message));

    expect(await service.signIn()).toEqual({ status: 'failed', reason: 'network' });
  },
);

test('reports any error without a connection as a network failure', async () => {
  mockConnection(false);
  library.presentExplicitSignIn.mockRejectedValue(new Error('İnternet bağlantısı yok'));

  expect(await service.signIn()).toEqual({ status: 'failed', reason: 'network' });
});

test('reports any other error as an unknown failure', async () => {
  library.presentExplicitSignIn.mockRejectedValue(new Error('Developer console is not set up'));

  expect(await service.signIn()).toEqual({ status: 'failed', reason: 'unknown' });
});

test('fails when the response has no credential', async () => {
  library.presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

  expect(await service.signIn()).toEqual({ status: 'failed', reason: 'unknown' });
});

test('fails in a build without a web client ID', async () => {
  const unconfiguredService = createNativeGoogleSignInService({});

  expect(await unconfiguredService.signIn()).toEqual({ status: 'failed', reason: 'unknown' });
});

test('signOut resolves when the library fails', async () => {
  library.signOut.mockRejectedValue(new Error('No activity'));

  await expect(service.signOut()).resolves.toBeUndefined();
});
