import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from "react-native-device-info";
import type { DeviceDetails } from "../core/services/device";

export function getDeviceDetails(): DeviceDetails {
  return {
    model: getModel(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    appVersion: `${getVersion()} (${getBuildNumber()})`,
  };
}
