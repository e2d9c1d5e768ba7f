// Babel inlines this variable. The libraries that Sucrase compiles read it at run time.
process.env.EXPO_OS = require("react-native").Platform.OS;

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
