import { languageSchema } from "@meydan/contracts"
import Clipboard from "@react-native-clipboard/clipboard"
import type { Device } from "device/Device"
import { Linking, Platform } from "react-native"
import { findBestLanguageTag } from "react-native-localize"
import { reportCrash } from "./crashReports"
import { openUrl, shareText } from "./externalApps"
import { subscribeToLinks } from "./links"
import MapUnavailable from "./map/MapUnavailable"
import NativeMap from "./map/NativeMap"
import { subscribeToNetwork } from "./network"
import {
  checkLocationPermission,
  requestLocationPermission,
  requestReminderPermission,
} from "./permissions"
import { deleteAllPhotos, deletePhoto, getPhotoUri, toUploadPart } from "./photoFiles"
import { pickPhotos } from "./photoPicker"
import { readPosition } from "./position"
import { cancelReminder, scheduleReminder } from "./reminders"
import { settings } from "./settings"
import { openStorage } from "./storage"

export const createNativeDevice = async (): Promise<Device> => ({
  apiUrl: settings.apiUrl,
  preferredLanguage: findBestLanguageTag(languageSchema.options)?.languageTag ?? "en",
  // Only drafts in the storage refer to photo files, so a reset orphans all of them.
  storage: await openStorage({ onReset: deleteAllPhotos, onError: reportCrash }),
  onNetworkChange: subscribeToNetwork,
  position: {
    permission: checkLocationPermission,
    askPermission: requestLocationPermission,
    read: readPosition,
  },
  photos: { pick: pickPhotos, uriOf: getPhotoUri, partOf: toUploadPart, discard: deletePhoto },
  reminders: {
    askPermission: requestReminderPermission,
    schedule: scheduleReminder,
    cancel: cancelReminder,
  },
  onLink: subscribeToLinks,
  share: shareText,
  copy: (text) => Clipboard.setString(text),
  openUrl,
  openSettings: () => Linking.openSettings(),
  reportCrash,
  // The Google Maps SDK throws when it creates a map without an API key. Apple Maps needs none.
  Map: Platform.OS === "android" && !settings.hasAndroidMapsKey ? MapUnavailable : NativeMap,
})
