import { createNativeSocket } from './createNativeSocket';

test('sends the token as a Bearer header, not in the URL', () => {
  const constructor = jest.spyOn(globalThis, 'WebSocket').mockImplementation();

  createNativeSocket('wss://api.example.com/ws', 'session-token');

  expect(constructor).toHaveBeenCalledWith('wss://api.example.com/ws', undefined, {
    headers: { Authorization: 'Bearer session-token' },
  });
});
