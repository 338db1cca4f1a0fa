import './setupWebChannel';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 45_000 });

// React's development build captures a stack trace per element, and Jest allows 100 frames.
Error.stackTraceLimit = 10;

// Live snapshots arrive outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
