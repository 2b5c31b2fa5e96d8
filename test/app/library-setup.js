// The Jest set-up that each of these libraries documents. Our own code is never mocked.
const { jest } = require('@jest/globals');

require('react-native-reanimated').setUpTests();
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@testing-library/react-native').configure({ asyncUtilTimeout: 90_000 });
