import { DAY_MS } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { useDeviceSettings } from '@/context';
import { queryClient } from '@/services/api';
import { http } from '@/services/api/http';
import { forgetSession } from '@/services/session';
import { keychain } from './fakeKeychain';
import { fakeServer } from './fakeServer';
import { fakeSocket } from './fakeSocket';
import { videoPlayers } from './fakeVideo';
import { inAct, runTimersInAct } from './timers';

setUpTests();
runTimersInAct();
// Query results then reach React inside `act`, however late they come.
notifyManager.setNotifyFunction(inAct);
// Old answers are forgotten after days, and those timers would keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => (delay > DAY_MS ? 0 : Number(setTimeout(callback, delay))),
  setInterval: (callback, delay) => Number(setInterval(callback, delay)),
  clearTimeout: (id) => clearTimeout(id),
  clearInterval: (id) => clearInterval(id),
});
configure({ asyncUtilTimeout: 10_000 });
http.defaults.adapter = fakeServer.adapter;
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await forgetSession();
  useDeviceSettings.setState({ theme: 'system', language: 'en' });
  await AsyncStorage.clear();
  keychain.clear();
  fakeServer.reset();
  fakeSocket.reset();
  videoPlayers.length = 0;
  onlineManager.setOnline(true);
});
