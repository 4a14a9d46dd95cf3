import './native-modules';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { closeApp, setClock, setDeviceZone, START } from '.';
import { stopBackend } from './backend';
import { callsMade, failCalls } from './memory-api';
import { resetPhone } from './phone';

configure({ asyncUtilTimeout: 20_000 });

// Compiling a lazy screen for the first time takes longer than a test waits for it.
const screens = join(__dirname, '../../app');
for (const file of readdirSync(screens, { recursive: true, encoding: 'utf8' }))
  if (file.endsWith('.tsx'))
    jest.requireActual(join(screens, file.replace(/(\.native)?\.tsx$/, '')));

// The cache's own timers run for minutes, and would keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, ms) => setTimeout(work, ms).unref(),
  clearTimeout: (id) => clearTimeout(id as number),
  setInterval: (work, ms) => setInterval(work, ms).unref(),
  clearInterval: (id) => clearInterval(id as number),
});

beforeEach(async () => {
  // Answers arrive from another thread whenever they are ready, as they would from a network.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
  failCalls(null);
  callsMade.length = 0;
  setDeviceZone('UTC');
  await AsyncStorage.clear();
  await setClock(START);
});

afterEach(closeApp);

afterAll(async () => {
  jest.useRealTimers();
  await stopBackend();
});
