import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { act } from 'react';
import { setUpTests } from 'react-native-reanimated';

import { apiClient } from '@/services/apis/apiClient';
import { queryClient } from '@/services/queries/queryClient';
import { clearUserData } from '@/services/session/clearUserData';
import { usePreferencesStore } from '@/store/preferencesStore';
import { useSessionStore } from '@/store/sessionStore';
import { apiMock } from '@test/apiMock';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

apiClient.defaults.baseURL = 'https://api.example.com';

// Retries would delay error states, and garbage collection timers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// Responses also arrive between a test's steps, where React expects updates to be inside `act`.
notifyManager.setNotifyFunction((notify) =>
  Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') ? act(notify) : notify(),
);

beforeEach(async () => {
  apiMock.reset();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState({ theme: 'light', locale: 'en', hasPromptedForPush: false });
  queryClient.clear();
  clearUserData();
  await AsyncStorage.clear();
});
