// Runs the Expo CLI offline and without telemetry, in any shell.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
require("expo/bin/cli");
