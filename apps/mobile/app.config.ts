import type { ExpoConfig } from "expo/config";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleWebClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
  throw new Error(
    `A release build needs an https URL in EXPO_PUBLIC_API_URL, got "${apiUrl ?? ""}"`,
  );
}

// Google returns to an iOS app through a URL scheme that is its client id reversed.
const googlePlugins: ExpoConfig["plugins"] = googleIosClientId
  ? [
      [
        "@react-native-google-signin/google-signin",
        { iosUrlScheme: googleIosClientId.split(".").reverse().join(".") },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: "Laurel",
  slug: "laurel",
  version: "1.0.0",
  scheme: "laurel",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: "app.laurel.mobile",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.laurel.mobile",
    adaptiveIcon: {
      backgroundColor: "#131B2C",
      foregroundImage: "./assets/images/android-icon-foreground.png",
      monochromeImage: "./assets/images/android-icon-monochrome.png",
    },
    // Sheets close through BackHandler, which the predictive gesture bypasses.
    predictiveBackGestureEnabled: false,
    // Expo's template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#F7F5EF",
        dark: { image: "./assets/images/splash-icon-dark.png", backgroundColor: "#0E1420" },
      },
    ],
    ...googlePlugins,
  ],
  // Metro caches inlined process.env values, so a later build could keep an earlier address.
  extra: { apiUrl, googleWebClientId, googleIosClientId },
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
