// uuid needs this polyfill of crypto.getRandomValues, so it is the first import.
import "react-native-get-random-values";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { App } from "./src/app";
import { createNativeServices } from "./src/platform/native-services";

// scripts/inline-api-url.js replaces the variable with its value at build time.
const services = createNativeServices(process.env.VERTECOR_API_URL);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
