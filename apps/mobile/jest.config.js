// Expo's fetch is native. This leaves Node's in place, so that tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED_PACKAGES = [
  "(@)?react-native",
  "(@)?expo",
  "@gorhom",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "lucide-react-native",
  "standard-navigation",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/support/mocks.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With an empty cache, the first test of a file also waits for Babel to transform the app.
  testTimeout: 180_000,
};
