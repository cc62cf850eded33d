import { Linking } from "react-native"
import Share from "react-native-share"

export const shareText = async (message: string): Promise<void> => {
  await Share.open({ message, failOnCancel: false })
}

export const openUrl = async (url: string): Promise<void> => {
  try {
    await Linking.openURL(url)
  } catch (error) {
    // `openURL` also rejects when the user cancels a system prompt, such as iOS's for a `tel:` URL.
    if (!(await Linking.canOpenURL(url))) throw error
  }
}
