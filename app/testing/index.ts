export { keychain } from './fakeKeychain';
export * from './fakeServer';
export { fakeSocket } from './fakeSocket';
export { videoPlayers, type FakePlayer } from './fakeVideo';
export * from './gestures';
export * from './render';
export * from './samples';
export * from './orderSamples';
export * from './studioSamples';
