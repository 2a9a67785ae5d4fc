import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual<object>("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
  "@gorhom/bottom-sheet",
  () => jest.requireActual<{ bottomSheetMock: object }>("./bottomSheetMock").bottomSheetMock,
);
jest.mock("expo-crypto", () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

// jest-expo's mock of the native module lacks the function behind this one.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(),
}));

// These read the app's manifest, which only a build has.
jest.mock("expo-linking", () => ({
  ...jest.requireActual<object>("expo-linking"),
  createURL: (path: string) => `laurel://${path}`,
  resolveScheme: () => "laurel",
  addEventListener: () => ({ remove: jest.fn() }),
}));

// FlashList renders no rows until it has been measured, and Jest has no layout.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// expo-router's testing library installs this mock, which lacks parts of the API that the app uses.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual<object>("react-native-reanimated"),
);
